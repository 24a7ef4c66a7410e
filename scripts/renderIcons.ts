// Draws the app icon and the splash images in assets/images from the design tokens.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/colors';

import { findChromium } from './findChromium';

const IMAGE_SIZE = 1024;
const FONT_PATH = 'node_modules/@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf';

interface MarkColors {
  background: string;
  card: string;
  letter: string;
}

const light = PALETTES.light.modern;
const dark = PALETTES.dark.modern;

const IMAGES: Record<string, MarkColors> = {
  icon: { background: light.accent, card: light.surface, letter: light.accent },
  'icon-dark': { background: 'none', card: dark.accent, letter: dark.textOnAccent },
  'icon-tinted': { background: 'black', card: 'white', letter: 'black' },
  splash: { background: 'none', card: light.accent, letter: light.textOnAccent },
  'splash-dark': { background: 'none', card: dark.accent, letter: dark.textOnAccent },
};

function drawMark({ background, card, letter }: MarkColors): string {
  const cardShape = `x="282" y="212" width="508" height="600" rx="92" fill="${card}"`;
  return `
    <style>
      @font-face { font-family: Greek; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
      body { margin: 0; }
    </style>
    <svg viewBox="0 0 ${IMAGE_SIZE} ${IMAGE_SIZE}">
      <rect width="100%" height="100%" fill="${background}" />
      <rect ${cardShape} opacity="0.3" transform="translate(-36) rotate(-10 536 512)" />
      <rect ${cardShape} />
      <text x="536" y="702" font-family="Greek" font-size="510" text-anchor="middle" fill="${letter}">δ</text>
    </svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, colors] of Object.entries(IMAGES)) {
    await page.setContent(drawMark(colors));
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: colors.background === 'none',
    });
  }
  await browser.close();
}

void main();
