import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/findChromium';
import { SUIT_PATHS } from '../src/components/art/suits';
import { COLORS_BY_SCHEME } from '../src/styles/theme';

const COLORS = COLORS_BY_SCHEME.light;
const FONT_PATH = require.resolve('@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf');

/** The app's mark, simplified for small sizes: two plain cards, and the third with its number. */
const CARDS = [
  { transform: 'translate(-50 -26) rotate(-17)', fill: COLORS.cardFace },
  { transform: 'translate(-25 -42)', fill: COLORS.cardFace },
  { transform: 'translate(2 -40.5) rotate(17)', fill: COLORS.surfaceHighlight },
];

/** `viewSize` is the side of the canvas in the mark's units. The mark is 100 units wide. */
const ICONS = [
  { name: 'icon', pixelSize: 1024, viewSize: 132, background: COLORS.surface },
  { name: 'favicon', pixelSize: 96, viewSize: 116, background: COLORS.surface },
  { name: 'adaptive-icon', pixelSize: 1024, viewSize: 200 },
  { name: 'monochrome-icon', pixelSize: 1024, viewSize: 200, isMonochrome: true },
  { name: 'splash', pixelSize: 1024, viewSize: 128 },
  { name: 'splash-dark', pixelSize: 1024, viewSize: 128, outlineColor: COLORS_BY_SCHEME.dark.surface },
];

/** In monochrome the result is a mask: white is opaque and black is transparent. */
function drawMark(isMonochrome: boolean, outlineColor: string): string {
  const inkColor = isMonochrome ? 'black' : COLORS.suitBlack;
  const cards = CARDS.map(
    ({ transform, fill }) =>
      `<rect transform="${transform}" width="50" height="70" rx="8" fill="${isMonochrome ? 'white' : fill}"
        stroke="${outlineColor}" stroke-width="5" paint-order="stroke"/>`,
  );
  return `${cards.join('')}
    <g transform="${CARDS[2].transform}" fill="${inkColor}">
      <text x="6" y="30" font-family="Manrope" font-size="31">3</text>
      <path d="${SUIT_PATHS.spade}" transform="translate(17 36) scale(1.15)"/>
    </g>`;
}

function buildPage({
  viewSize,
  background = 'none',
  isMonochrome = false,
  outlineColor = COLORS.surface,
}: (typeof ICONS)[number]): string {
  const start = -viewSize / 2;
  const mark = isMonochrome
    ? `<mask id="mark">${drawMark(true, 'black')}</mask>
       <rect x="${start}" y="${start}" width="100%" height="100%" mask="url(#mark)"/>`
    : drawMark(false, outlineColor);
  return `<style>
      @font-face { font-family: Manrope; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}) }
      body { margin: 0; background: ${background} }
    </style>
    <svg viewBox="${start} ${start} ${viewSize} ${viewSize}" display="block">${mark}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.pixelSize, height: icon.pixelSize } });
    await page.setContent(buildPage(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
  }
  await browser.close();
}

void generateIcons();
