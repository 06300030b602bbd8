/** Draws the app's icons. Run `npx tsx scripts/make-icons.ts`; set CHROMIUM to use a browser already installed. */
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { ACCENTS, FIXED, SURFACES } from '../apps/mobile/constants/palette';

const AMBER = ACCENTS.amber.dark;
const NIGHT = SURFACES.dark.page;

/** A warning sign with a road winding up to a pass, centred on the origin and 100 units across. */
function sign(color: string): string {
  return `
    <mask id="cut">
      <rect x="-39" y="-39" width="78" height="78" rx="12" transform="rotate(45)" fill="white"/>
      <clipPath id="face"><rect x="-34.5" y="-34.5" width="69" height="69" rx="8" transform="rotate(45)"/></clipPath>
      <g clip-path="url(#face)">
        <path d="M-50 22L-17 -15L-5 -3L11 -23L50 22V60H-50Z" stroke="black" stroke-width="2" stroke-linejoin="round"/>
      </g>
      <path d="M-5.4 -5C-4 3 7 4 7 9C7 14 -13 15 -13 26C-13 33 -8 38 -5 43L0 47L14 34.5C6 31 1 29 1 26C1 20 16 18 16 9C16 1 -1 2 -4.6 -5Z" fill="white"/>
    </mask>
    <rect x="-55" y="-55" width="110" height="110" fill="${color}" mask="url(#cut)"/>`;
}

interface Picture {
  file: string;
  size: number;
  /** The share of the picture's width that the sign takes. */
  share: number;
  color?: string;
  ground?: string;
}

const PICTURES: Picture[] = [
  { file: 'assets/icon.png', size: 1024, share: 0.8, ground: NIGHT },
  // Android may crop an adaptive icon to its middle 61%.
  { file: 'assets/adaptive-icon.png', size: 1024, share: 0.58 },
  { file: 'assets/notification-icon.png', size: 96, share: 0.96, color: FIXED.white },
  { file: 'assets/splash.png', size: 512, share: 0.96 },
  { file: 'assets/favicon.png', size: 64, share: 0.96, ground: NIGHT },
  { file: 'public/icon-192.png', size: 192, share: 0.76, ground: NIGHT },
  { file: 'public/icon-512.png', size: 512, share: 0.76, ground: NIGHT },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
const page = await browser.newPage();
for (const { file, size, share, color = AMBER, ground = 'transparent' } of PICTURES) {
  const half = 50 / share;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<body style="margin: 0; background: ${ground}">
    <svg display="block" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">${sign(color)}</svg>`);
  const path = fileURLToPath(new URL(`../apps/mobile/${file}`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
