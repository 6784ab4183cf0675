import { chromium } from '@playwright/test';

import { LOGO_PATH } from '@/constants/logo';
import { ACCENTS, COLOR_ON_GRADIENT } from '@/constants/theme';
import { findChromium } from '@/e2e/support/environment';

const SIZE = 1024;

/** `scale` shrinks the mark about the centre of its 24 × 24 grid. */
function drawMark(scale: number): string {
  return `<path d="${LOGO_PATH}" transform="translate(12 12) scale(${scale}) translate(-12.25 -12)"
    fill="none" stroke="${COLOR_ON_GRADIENT}" stroke-width="1.5" stroke-linecap="round"/>`;
}

function drawTile(cornerRadius: number): string {
  return `<linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${ACCENTS.brand.light}" offset="0.35"/><stop stop-color="${ACCENTS.brand.deep}" offset="1"/>
    </linearGradient>
    <rect width="24" height="24" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

// Android masks an adaptive icon to the middle 61% of its layer.
const IMAGES = {
  icon: drawTile(0) + drawMark(1.05),
  'adaptive-icon': drawMark(0.68),
  'monochrome-icon': drawMark(0.68),
  'splash-icon': drawTile(7) + drawMark(1),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin:0"><svg display="block" viewBox="0 0 24 24">${content}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void generateIcons();
