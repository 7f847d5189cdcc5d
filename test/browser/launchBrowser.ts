import { chromium, type Browser } from 'playwright-core';
import { findChromium } from '../../scripts/findChromium';

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
}
