import type L from 'leaflet';

import { paintLabels } from './paintLabels';
import { paintShapes } from './paintShapes';
import type { GroundStyle, Scene } from './scene';

const EQUATOR_M = 40_075_000;

/** The picture under the pins: one canvas, drawn again at most once a frame. */
export class Ground {
  private readonly canvas = document.createElement('canvas');
  private style: GroundStyle | null = null;
  private frame = 0;
  private isDrawn = false;

  constructor(
    private readonly map: L.Map,
    private readonly onFirstDrawn: () => void,
  ) {
    this.canvas.setAttribute('aria-hidden', 'true');
    map.getContainer().prepend(this.canvas);
    map.on('move resize', () => this.drawSoon());
    map.on('unload', () => {
      cancelAnimationFrame(this.frame);
      this.canvas.remove();
    });
  }

  restyle(style: GroundStyle): void {
    this.style = style;
    this.drawSoon();
  }

  private drawSoon(): void {
    this.frame ||= requestAnimationFrame(() => {
      this.frame = 0;
      this.draw();
    });
  }

  private draw(): void {
    const { map, canvas, style } = this;
    const pen = canvas.getContext('2d', { alpha: false });
    const size = map.getSize();
    if (!pen || !style || size.x === 0) return;

    canvas.width = size.x * devicePixelRatio;
    canvas.height = size.y * devicePixelRatio;
    pen.scale(devicePixelRatio, devicePixelRatio);
    pen.lineCap = 'round';
    pen.lineJoin = 'round';

    const origin = map.getPixelBounds().getTopLeft();
    const zoom = map.getZoom();
    const parallelM = EQUATOR_M * Math.cos((map.getCenter().lat * Math.PI) / 180);
    const scene: Scene = {
      ...style,
      pen,
      size,
      zoom,
      view: map.getBounds(),
      pointsPerMetre: (256 * 2 ** zoom) / parallelM,
      project: (at) => map.project(at).subtract(origin),
    };
    paintShapes(scene);
    paintLabels(scene);

    if (!this.isDrawn) this.onFirstDrawn();
    this.isDrawn = true;
  }
}
