/** Renders the app's icons and splash image from assets/logo.svg. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { themes } from '../src/theme/themes';
import { findChromium } from './findChromium';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

interface IconSpecification {
  fileName: string;
  size: number;
  /** The logo's share of the image's width. */
  logoPercent: number;
  background?: string;
  /** Android draws only the alpha channel of a notification icon, so the keyhole is cut out. */
  isSilhouette?: boolean;
}

const ICONS: IconSpecification[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    logoPercent: 66,
    background: `linear-gradient(135deg, ${themes.light.gradients.primary.join(', ')})`,
  },
  // Android's launcher masks may crop everything outside the central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, logoPercent: 50 },
  { fileName: 'notification-icon.png', size: 96, logoPercent: 96, isSilhouette: true },
  { fileName: 'splash-icon.png', size: 512, logoPercent: 72 },
];

function createSilhouette(logoSvg: string): string {
  const outlines = [...logoSvg.matchAll(/ d="([^"]+)"/g)].map((match) => match[1]).join('');
  return `<svg viewBox="0 0 64 64"><path fill="white" fill-rule="evenodd" d="${outlines}"/></svg>`;
}

function createPage(logoSvg: string, icon: IconSpecification): string {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; color: white;
      background: ${icon.background ?? 'transparent'}">
    <div style="display: grid; width: ${icon.logoPercent}%">
      ${icon.isSilhouette ? createSilhouette(logoSvg) : logoSvg}
    </div>
  </body>`;
}

async function generateIcons(): Promise<void> {
  const logoSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
      await page.setContent(createPage(logoSvg, icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, icon.fileName),
        omitBackground: icon.background === undefined,
      });
      console.log(`Wrote assets/${icon.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
