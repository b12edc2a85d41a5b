import { getClientBounds } from './pageGeometry';
import { getCenter, getDistance, getPointsBounds } from '../model/geometry/bounds';

function measureTouches(touches) {
  const points = [...touches].map(({ clientX, clientY }) => ({ x: clientX, y: clientY }));
  return { center: getCenter(getPointsBounds(points)), span: Math.max(1, getDistance(...points)) };
}

/** Scales the pages with a CSS transform while two fingers move, and lays them out once when one lifts. */
export function startPinchZoom({ viewer, navigation }) {
  const { container, viewer: pages } = viewer;
  let pinch = null;

  function handleTouchStart(event) {
    if (event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    const { center, span } = measureTouches(event.touches);
    const origin = getClientBounds(pages);
    pages.style.transformOrigin = `${center.x - origin.x}px ${center.y - origin.y}px`;
    pinch = { startSpan: span, from: center, to: center, factor: 1 };
  }

  function handleTouchMove(event) {
    if (!pinch || event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    const { center, span } = measureTouches(event.touches);
    pinch = { ...pinch, to: center, factor: navigation.limitZoomFactor(span / pinch.startSpan) };
    const { from, to, factor } = pinch;
    pages.style.transform = `translate(${to.x - from.x}px, ${to.y - from.y}px) scale(${factor})`;
  }

  function handleTouchEnd() {
    if (!pinch) return;
    pages.style.transform = '';
    navigation.zoomBy(pinch);
    pinch = null;
  }

  container.addEventListener('touchstart', handleTouchStart, { passive: false });
  container.addEventListener('touchmove', handleTouchMove, { passive: false });
  container.addEventListener('touchend', handleTouchEnd);
  container.addEventListener('touchcancel', handleTouchEnd);
}
