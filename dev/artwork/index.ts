import { resolve } from 'node:path';

import { chromium, type Browser } from '@playwright/test';

import { chromiumLaunchOptions } from '../chromium';

import { BRAND_DRAWINGS } from './brand';
import { SCREEN_SCALES } from './drawing';
import { PIN_DRAWINGS } from './pins';
import { REGION_LABEL_DRAWINGS } from './regionLabels';

const ASSETS = resolve(__dirname, '../../assets');
const DRAWINGS = [...PIN_DRAWINGS, ...BRAND_DRAWINGS, ...REGION_LABEL_DRAWINGS];

/** Runs in the page. */
function show(svg: string): { width: number; height: number } {
  document.body.innerHTML = svg;
  const picture = document.body.firstElementChild as SVGSVGElement;
  if (picture.hasAttribute('data-fit-width')) {
    picture.setAttribute('width', String(Math.ceil(picture.getBBox().width) + 4));
  }
  return { width: picture.clientWidth, height: picture.clientHeight };
}

async function renderAt(browser: Browser, scale: number): Promise<void> {
  const page = await browser.newPage({
    deviceScaleFactor: scale,
    viewport: { width: 1024, height: 1024 },
  });
  await page.setContent('<style>svg { position: absolute; top: 0; left: 0 }</style>');
  for (const { path, svg } of DRAWINGS.filter(({ scales }) => scales.includes(scale))) {
    await page.screenshot({
      clip: { x: 0, y: 0, ...(await page.evaluate(show, svg)) },
      path: resolve(ASSETS, `${path}${scale === 1 ? '' : `@${scale}x`}.png`),
      omitBackground: true,
    });
  }
}

async function renderAll(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    await Promise.all(SCREEN_SCALES.map((scale) => renderAt(browser, scale)));
    console.log(`Drew ${DRAWINGS.length} pictures into assets/.`);
  } finally {
    await browser.close();
  }
}

void renderAll();
