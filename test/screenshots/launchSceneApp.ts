import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { createPageDriver } from '../browser/pageDriver';
import type { LaunchOptions, SceneApp } from './scene';
import { PHONE_VIEWPORT, saveVariants } from './variants';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Replaces the first browser font in react-native-web's stack with Inter, which is like the phones'. */
const FONT_FACES = Object.entries({
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
  800: 'ExtraBold',
}).map(
  ([weight, style]) =>
    `@font-face { font-family: "Segoe UI"; font-weight: ${weight}; src: local("Inter-${style}") }`,
);
const PAGE_STYLE = `${FONT_FACES.join('\n')} [data-testid="dev-label"] { display: none }`;

interface SceneEnvironment {
  browser: Browser;
  previewUrl: string;
  apiUrl: string | undefined;
  outputDirectory: string;
}

function buildLocalStorage({ account, records, secureEntries, showsWelcome }: LaunchOptions) {
  const preferences = { id: 'preferences', region: null, appearance: 'system' };
  const allRecords = {
    preferences: [{ ...preferences, hasPassedWelcome: !showsWelcome }],
    account: account
      ? [{ id: 'account', userId: account.user.id, email: account.user.email, isSignedOut: false }]
      : [],
    ...records,
  };
  const items = Object.entries(allRecords).flatMap(([collectionName, collectionRecords]) =>
    collectionRecords.map((record) => ({
      name: `data:${collectionName}/${record.id}`,
      value: JSON.stringify({ version: 1, updatedAt: new Date().toISOString(), record }),
    })),
  );
  const secureItems = Object.entries({
    ...secureEntries,
    ...(account && { sessionToken: account.token }),
  }).map(([key, value]) => ({ name: `secure:${key}`, value }));
  return [...items, ...secureItems];
}

export async function launchSceneApp(
  { browser, previewUrl, apiUrl, outputDirectory }: SceneEnvironment,
  options: LaunchOptions = {},
): Promise<SceneApp> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: buildLocalStorage(options) }],
    },
  });
  context.setDefaultTimeout(20_000);
  // tsx wraps the named functions that are sent to the page in this helper.
  await context.addInitScript('window.__name = (value) => value;');
  await context.addInitScript(`window.prepareStandIns = (standIns) => {
    const { apiUrl, now } = ${JSON.stringify({ apiUrl, now: options.now })};
    if (apiUrl) standIns.apiUrl = apiUrl;
    else standIns.fetch = () => Promise.reject(new TypeError('Network request failed'));
    if (now) standIns.clock.setNow(new Date(now));
    ${options.prepare ? `(${toFunctionSource(options.prepare)})(standIns);` : ''}
  };`);

  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`page error: ${error.stack}`));
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(previewUrl);
  await page.addStyleTag({ content: PAGE_STYLE });
  await page.getByRole('button').first().waitFor();

  return {
    ...createPageDriver(page),
    async capture(name) {
      mkdirSync(outputDirectory, { recursive: true });
      await saveVariants(page, path.join(outputDirectory, name));
    },
    steer: (action, argument) =>
      page.evaluate(`(${toFunctionSource(action)})(window.standIns, ${JSON.stringify(argument)})`),
  };
}

/** Returns an expression for `action`, which may have been written as a method. */
function toFunctionSource(action: (...parameters: never[]) => unknown): string {
  const source = action.toString();
  return source.startsWith(`${action.name}(`) && action.name ? `function ${source}` : source;
}
