import { pick, seededRandom, type Random } from '../data/random';

const WIDTH = 900;
const HEIGHT = 600;
const SHORE_Y = 430;
const GROUND_Y = 520;

interface Season {
  sky: [top: string, horizon: string];
  sun: string;
  hills: string;
  water: string;
  ground: string;
  leaves: string;
}

// prettier-ignore
const SEASONS: Season[] = [
  { sky: ['#8ecdf0', '#fdeef2'], sun: '#fffbe8', hills: '#4f9a86', water: '#a5d8e6', ground: '#5a9e62', leaves: '#f7b6cd' },
  { sky: ['#4fa8e8', '#dff4fb'], sun: '#fff7c9', hills: '#237a70', water: '#5dbbd6', ground: '#2f7d4b', leaves: '#6fbf5f' },
  { sky: ['#7db9de', '#fde9c4'], sun: '#fff6dc', hills: '#a8683f', water: '#8fbfcf', ground: '#8c6a2f', leaves: '#e2582f' },
  { sky: ['#a9c6e4', '#f3f7fb'], sun: '#ffffff', hills: '#6482a8', water: '#c3dcee', ground: '#f2f6fa', leaves: '#4c7c70' },
  { sky: ['#7566ad', '#ffc08a'], sun: '#fff0c2', hills: '#6b4379', water: '#e9a18d', ground: '#43305a', leaves: '#a05a83' },
  { sky: ['#f3b79a', '#fff3d6'], sun: '#f0785a', hills: '#4d7f86', water: '#bfdad3', ground: '#4a6b4f', leaves: '#f0c23f' },
];

const PAVILION = `<path d="M-92 30V-14H92V30Z" fill="#cfc6b6"/>
<path d="M-66-14V-92M-22-14V-92M22-14V-92M66-14V-92M-72-36H72" stroke="#a8402f" stroke-width="9"/>
<path d="M-78-96H78v14H-78Z" fill="#2f8577"/>
<path d="M-128-112Q-74-110-54-156H54Q74-110 128-112Q110-90 0-92Q-110-90-128-112Z" fill="#343c4a"/>`;
const PAGODA = `<path d="M-58 30V-12H58V30Z" fill="#b3ab9c"/>${[0, 1, 2, 3, 4]
  .map(
    (tier) => `<g transform="translate(0 ${-12 - tier * 36}) scale(${1 - tier * 0.13} 1)">
<path d="M-32 0V-24H32V0Z" fill="#ddd5c5"/><path d="M-62-28L-26-37H26L62-28L52-21H-52Z" fill="#7d776c"/></g>`,
  )
  .join('')}<path d="M0-190V-226" stroke="#7d776c" stroke-width="6"/>`;
const GATE = `<g transform="translate(0 -68) scale(.9 .7)">${PAVILION}</g>
<path d="M-120 30L-110-66H110L120 30H28V-18a28 28 0 0 0-56 0V30Z" fill="#d6cdbb"/>`;
const BUILDINGS = [PAVILION, PAGODA, GATE, ''];

const between = (random: Random, from: number, to: number): number =>
  Math.round(from + random() * (to - from));

function ridge(random: Random, depth: number, colour: string): string {
  const step = between(random, 110, 210);
  const top = 190 + depth * 75;
  let x = -between(random, 0, step);
  let path = `M${x} ${HEIGHT}V${top + 60}`;
  for (let turn = 0; x < WIDTH; turn++) {
    x += step;
    const y = top + (turn % 2) * 45 + between(random, 0, 70 - depth * 20);
    path += `S${x - step / 3} ${y} ${x} ${y}`;
  }
  return `<path d="${path}V${HEIGHT}Z" fill="${colour}" opacity="${0.3 + depth * 0.2}"/>`;
}

function cloud(random: Random): string {
  const at = `${between(random, 0, WIDTH - 120)} ${between(random, 60, 190)}`;
  return `<path d="M${at}h${between(random, 90, 160)}m-30-17h-50" stroke="#fff" stroke-width="26" stroke-linecap="round" opacity=".55"/>`;
}

function tree(random: Random, x: number, leaves: string): string {
  const at = `${x} ${GROUND_Y + between(random, 20, 55)}`;
  return `<g transform="translate(${at}) scale(${between(random, 7, 12) / 10})" fill="${leaves}">
<path d="M0 0V-70" stroke="#54402f" stroke-width="9"/><circle cy="-104" r="36"/>
<circle cx="-28" cy="-76" r="29"/><circle cx="28" cy="-76" r="29"/>
<circle cx="-10" cy="-112" r="18" fill="#fff" opacity=".18"/></g>`;
}

/** A 3:2 picture in place of a photo. The same seed draws the same one. */
export function drawLandscape(seed: string): string {
  const random = seededRandom(seed);
  const { sky, sun, hills, water, ground, leaves } = pick(SEASONS, random);
  const buildingX = between(random, 300, 600);
  const treeXs = [-400, -300, -210, 210, 300, 400]
    .filter(() => random() < 0.7)
    .map((offset) => buildingX + offset + between(random, -20, 20));
  const lake = `<path d="M0 ${SHORE_Y}H${WIDTH}V${HEIGHT}H0Z" fill="${water}"/>
<path d="M90 455h110m60 24h70m260-28h130m30 30h80" stroke="#fff" stroke-width="4" stroke-linecap="round" opacity=".5"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
<linearGradient id="sky" x2="0" y2=".65"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
<rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
<circle cx="${between(random, 120, 780)}" cy="${between(random, 90, 150)}" r="${between(random, 34, 54)}" fill="${sun}"/>
${cloud(random)}${cloud(random)}
${[0, 1, 2].map((depth) => ridge(random, depth, hills)).join('')}
${random() < 0.65 ? lake : ''}
<ellipse cx="${buildingX}" cy="${HEIGHT + 40}" rx="900" ry="${HEIGHT + 50 - GROUND_Y}" fill="${ground}"/>
<g transform="translate(${buildingX} ${GROUND_Y - 14})">${pick(BUILDINGS, random)}</g>
${treeXs.map((x) => tree(random, x, leaves)).join('')}
</svg>`;
}
