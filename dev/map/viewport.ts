import L from 'leaflet';

import type { MapViewProps } from '@/components/map/types';
import type { Bounds } from '@/domain/geo/bounds';

type Padding = NonNullable<MapViewProps['padding']>;

/** Keeps a view to report when large text makes the controls cover the whole map. */
const MIN_CLEAR_HEIGHT = 48;

/** Fits the camera inside the padding and reports the view, only while the map has a size. */
export class Viewport {
  private padding: Padding = { top: 0, bottom: 0 };
  /** Fitted again whenever the room changes, until the user moves the map. */
  private camera: Bounds | null = null;
  private isMovingItself = false;
  private lastReported = '';
  private readonly sizeWatcher = new ResizeObserver(() => this.settle());

  constructor(
    private readonly map: L.Map,
    private readonly onViewChange: (view: Bounds) => void,
  ) {
    this.sizeWatcher.observe(map.getContainer());
    map.on('unload', () => this.sizeWatcher.disconnect());
    map.on('movestart', () => {
      if (!this.isMovingItself) this.camera = null;
    });
    map.on('moveend', () => {
      if (!this.isMovingItself) this.report();
    });
  }

  show(camera: Bounds): void {
    this.camera = camera;
    this.settle();
  }

  pad(padding: Padding): void {
    this.padding = padding;
    if (this.lastReported) this.settle();
  }

  private clearArea(): L.Bounds {
    const { x, y } = this.map.getSize();
    const { top, bottom } = this.padding;
    return L.bounds([0, top], [x, Math.max(y - bottom, top + MIN_CLEAR_HEIGHT)]);
  }

  private settle(): void {
    const { map, camera } = this;
    const { clientWidth, clientHeight } = map.getContainer();
    if (clientWidth === 0 || clientHeight === 0) return;

    this.isMovingItself = true;
    map.invalidateSize({ animate: false });
    if (camera) {
      map.fitBounds(L.latLngBounds([camera.south, camera.west], [camera.north, camera.east]), {
        paddingTopLeft: this.clearArea().getTopLeft(),
        paddingBottomRight: map.getSize().subtract(this.clearArea().getBottomRight()),
        animate: false,
      });
    }
    this.isMovingItself = false;
    this.report();
  }

  private report(): void {
    const area = this.clearArea();
    const { lat: north, lng: west } = this.map.containerPointToLatLng(area.getTopLeft());
    const { lat: south, lng: east } = this.map.containerPointToLatLng(area.getBottomRight());
    const view = { south, west, north, east };
    if (JSON.stringify(view) === this.lastReported) return;
    this.lastReported = JSON.stringify(view);
    this.onViewChange(view);
  }
}
