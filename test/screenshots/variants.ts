import type { Page } from 'playwright-core';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LARGE_FONT_SCALE = 1.5;
const MAX_FULL_HEIGHT = 2600;
const SETTLE_MS = 350;

/** Returns how far the front screen's content extends beyond its scroll view. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    let overflow = 0;
    for (; element; element = element.parentElement) {
      if (['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) {
        overflow = Math.max(overflow, element.scrollHeight - element.clientHeight);
      }
    }
    return overflow;
  });
}

async function saveScreenshot(page: Page, path: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path, caret: 'hide' });
}

/** Saves a screenshot on a viewport of `viewport.width` that is tall enough for all the content. */
async function saveFullHeight(page: Page, viewport: typeof PHONE_VIEWPORT, path: string) {
  const height = Math.min(viewport.height + (await measureOverflow(page)), MAX_FULL_HEIGHT);
  await page.setViewportSize({ width: viewport.width, height });
  await saveScreenshot(page, path);
}

/** Browsers have no system text size, so this enlarges text as a phone would. Titles grow less. */
function addLargeTextStyle(page: Page) {
  return page.evaluateHandle((fontScale) => {
    const rules = Array.from(document.querySelectorAll('[dir], [dir] span, input, textarea')).map(
      (element, index) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        if (
          fontFamily.includes('ionicons') ||
          element.closest('[role=tablist]:has([aria-label=Home])')
        ) {
          return '';
        }
        const size = parseFloat(fontSize);
        const factor = size >= 22 ? 1.2 : fontScale;
        const height = lineHeight === 'normal' ? 'normal' : `${parseFloat(lineHeight) * factor}px`;
        element.setAttribute('data-scaled', String(index));
        return `[data-scaled="${index}"] { font-size: ${size * factor}px !important; line-height: ${height} !important }`;
      },
    );
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  }, LARGE_FONT_SCALE);
}

async function resize(page: Page, viewport: typeof PHONE_VIEWPORT, fontScale: number) {
  await page.evaluate((scale) => (window.fontScale = scale), fontScale);
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_MS);
}

/** Saves the screen as light, dark, full (if it scrolls) and large-text (320 wide) images. */
export async function saveVariants(page: Page, pathPrefix: string): Promise<void> {
  await saveScreenshot(page, `${pathPrefix}.light.png`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${pathPrefix}.dark.png`);
  await page.emulateMedia({ colorScheme: 'light' });
  if ((await measureOverflow(page)) > 0) {
    await saveFullHeight(page, PHONE_VIEWPORT, `${pathPrefix}.full.png`);
  }

  await resize(page, SMALL_VIEWPORT, LARGE_FONT_SCALE);
  const style = await addLargeTextStyle(page);
  await saveFullHeight(page, SMALL_VIEWPORT, `${pathPrefix}.large-text.png`);
  await style.evaluate((element) => element.remove());
  await resize(page, PHONE_VIEWPORT, 1);
}
