import L from 'leaflet';

/** For reduced motion: Leaflet has no option to stop the arrow keys from gliding. */
class SteadyMap extends L.Map {
  override panBy(offset: L.PointExpression, options?: L.PanOptions): this {
    return super.panBy(offset, { ...options, animate: false });
  }
}

export function createMap(container: HTMLElement, isStill: boolean): L.Map {
  const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
  const canMove = !isStill;
  const map = new (isMotionReduced ? SteadyMap : L.Map)(container, {
    // Leaflet holds back layers and resizing until it has some view.
    center: [0, 0],
    zoom: 5,
    minZoom: 4,
    maxZoom: 19,
    zoomSnap: 0,
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    trackResize: false,
    // The ground is one canvas that is drawn afresh, so it cannot follow a CSS zoom.
    zoomAnimation: false,
    inertia: !isMotionReduced,
    dragging: canMove,
    keyboard: canMove,
    doubleClickZoom: canMove,
    scrollWheelZoom: canMove,
    touchZoom: canMove,
  });
  const scale = L.control.scale({ imperial: false, maxWidth: 72 }).addTo(map);
  scale.getContainer()?.setAttribute('aria-hidden', 'true');
  map.getPane('overlayPane')?.setAttribute('aria-hidden', 'true');
  return map;
}
