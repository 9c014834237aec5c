// Renders every PNG icon from the SVG sources in assets/icon/.
import { readFileSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';

import { getChromiumPath } from './chromium';

interface Layer {
  readonly source: string;
  /** The layer's size as a fraction of the image's height. Each layer is centred. */
  readonly scale: number;
}

interface Image {
  readonly path: string;
  readonly width: number;
  /** Defaults to `width`. */
  readonly height?: number;
  /** Bottom first. */
  readonly layers: readonly Layer[];
}

const BACKGROUND: Layer = { source: 'background.svg', scale: 1 };
const MEDALLION: Layer = { source: 'medallion.svg', scale: 1 };
const ICON_ROSETTE: Layer = { source: 'rosette.svg', scale: 0.78 };
const SPLASH_ROSETTE: Layer = { source: 'rosette.svg', scale: 0.84 };

// A launcher may crop an adaptive icon to a circle of 66 dp within its 108 dp.
const ADAPTIVE_SCALE = 56 / 108;

const IMAGES: readonly Image[] = [
  { path: 'assets/images/icon.png', width: 1024, layers: [BACKGROUND, ICON_ROSETTE] },
  { path: 'assets/images/adaptive-background.png', width: 432, layers: [BACKGROUND] },
  {
    path: 'assets/images/adaptive-foreground.png',
    width: 1024,
    layers: [{ source: 'rosette.svg', scale: ADAPTIVE_SCALE }],
  },
  {
    path: 'assets/images/adaptive-monochrome.png',
    width: 1024,
    layers: [{ source: 'rosette-monochrome.svg', scale: ADAPTIVE_SCALE }],
  },
  {
    path: 'assets/images/notification-icon.png',
    width: 96,
    layers: [{ source: 'star.svg', scale: 22 / 24 }],
  },
  { path: 'assets/images/splash-light.png', width: 1024, layers: [MEDALLION, SPLASH_ROSETTE] },
  { path: 'assets/images/splash-dark.png', width: 1024, layers: [SPLASH_ROSETTE] },
  { path: 'assets/images/favicon.png', width: 48, layers: [MEDALLION, SPLASH_ROSETTE] },
  { path: 'store-assets/play-icon.png', width: 512, layers: [BACKGROUND, ICON_ROSETTE] },
  {
    path: 'store-assets/play-feature-graphic.png',
    width: 1024,
    height: 500,
    layers: [{ source: 'background.svg', scale: 1024 / 500 }, ICON_ROSETTE],
  },
];

function getLayerHtml({ source, scale }: Layer): string {
  const base64Svg = readFileSync(`assets/icon/${source}`, 'base64');
  const style = `position: fixed; top: 50%; left: 50%; translate: -50% -50%; height: ${scale * 100}vh`;
  return `<img src="data:image/svg+xml;base64,${base64Svg}" style="${style}">`;
}

async function renderImage(page: Page, image: Image): Promise<void> {
  await page.setViewportSize({ width: image.width, height: image.height ?? image.width });
  await page.setContent(image.layers.map(getLayerHtml).join(''));
  await page.screenshot({ path: image.path, omitBackground: true });
  console.log(image.path);
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) await renderImage(page, image);
  } finally {
    await browser.close();
  }
}

void generateIcons();
