/** A vertical extent in window coordinates. */
export interface Extent {
  top: number;
  height: number;
}

/** Clears the fade above a screen's footer. */
const MARGIN = 20;

/**
 * Returns the smallest change of scroll offset that brings `target` inside `viewport`.
 * A `target` that cannot fit is left alone while any of it is visible, since it may hold the caret.
 */
export function getScrollDistance(target: Extent, viewport: Extent): number {
  const topDistance = target.top - viewport.top;
  const bottomDistance = topDistance + target.height - viewport.height;
  if (target.height + 2 * MARGIN > viewport.height) {
    const isVisible = topDistance < viewport.height && topDistance + target.height > 0;
    return isVisible ? 0 : topDistance;
  }
  if (topDistance < 0) {
    return topDistance - MARGIN;
  }
  return bottomDistance > 0 ? bottomDistance + MARGIN : 0;
}
