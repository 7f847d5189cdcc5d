/**
 * Resolves once pending state changes are on screen. Encrypting or decrypting a backup blocks the
 * JavaScript thread, so its progress indicator must be drawn first.
 */
export function waitForPaint(): Promise<void> {
  // The first frame callback runs before the paint, and the second after it.
  return new Promise((resolve) => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
