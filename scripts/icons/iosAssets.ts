import { chromium, type Browser } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findChromiumPath } from '../findChromium.mts';
import { PROJECT_ROOT } from '../projectRoot';
import {
  calculateLogoTransform,
  GRADIENT_COLORS,
  LAUNCH_TILE,
  WHITE,
  type Logo,
} from './artwork';

const CATALOG_DIRECTORY = join(PROJECT_ROOT, 'ios/Handback/Images.xcassets');
const APP_ICON_SIZE = 1024;
const APP_ICON_LOGO_SIZE = 768;
// An iPhone's aspect ratio. The storyboard stretches the image to the screen.
const LAUNCH_BACKGROUND_SIZE = { width: 195, height: 422 };

interface Size {
  width: number;
  height: number;
}

interface ImageSet {
  directoryName: string;
  /** In points. */
  size: Size;
  svgContent: string;
  /** attributes become the image's entry in Contents.json. */
  images: { scale: number; attributes: Record<string, string> }[];
}

function buildGradient({ width, height }: Size): string {
  return `<linearGradient id="gradient" gradientUnits="userSpaceOnUse" x2="${width}" y2="${height}">
      <stop offset="0" stop-color="${GRADIENT_COLORS.start}"/>
      <stop offset="0.5" stop-color="${GRADIENT_COLORS.center}"/>
      <stop offset="1" stop-color="${GRADIENT_COLORS.end}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#gradient)"/>`;
}

function buildLogoPath(
  logo: Logo,
  logoSize: number,
  canvasSize: number,
): string {
  const { offset, scale } = calculateLogoTransform(logo, logoSize, canvasSize);
  return `<path transform="translate(${offset} ${offset}) scale(${scale})"
    fill="${logo.color}" fill-rule="evenodd" d="${logo.pathData}"/>`;
}

function buildImageSets(logo: Logo): ImageSet[] {
  const iconSize = { width: APP_ICON_SIZE, height: APP_ICON_SIZE };
  const whiteLogo = { ...logo, color: WHITE };
  return [
    {
      // Xcode derives the smaller sizes.
      directoryName: 'AppIcon.appiconset',
      size: iconSize,
      svgContent:
        buildGradient(iconSize) +
        buildLogoPath(whiteLogo, APP_ICON_LOGO_SIZE, APP_ICON_SIZE),
      images: [
        { scale: 1, attributes: { platform: 'ios', size: '1024x1024' } },
      ],
    },
    {
      directoryName: 'LaunchBackground.imageset',
      size: LAUNCH_BACKGROUND_SIZE,
      svgContent: buildGradient(LAUNCH_BACKGROUND_SIZE),
      images: [{ scale: 1, attributes: {} }],
    },
    {
      directoryName: 'LaunchLogo.imageset',
      size: { width: LAUNCH_TILE.size, height: LAUNCH_TILE.size },
      svgContent:
        `<rect width="100%" height="100%" rx="${LAUNCH_TILE.cornerRadius}" fill="${WHITE}"/>` +
        buildLogoPath(logo, LAUNCH_TILE.logoSize, LAUNCH_TILE.size),
      images: [2, 3].map(scale => ({
        scale,
        attributes: { scale: `${scale}x` },
      })),
    },
  ];
}

async function writeImageSet(
  browser: Browser,
  { directoryName, size, svgContent, images }: ImageSet,
): Promise<void> {
  const outputDirectory = join(CATALOG_DIRECTORY, directoryName);
  const entries: Record<string, string>[] = [];
  for (const { scale, attributes } of images) {
    const filename = scale === 1 ? 'image.png' : `image@${scale}x.png`;
    const page = await browser.newPage({
      viewport: size,
      deviceScaleFactor: scale,
    });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" width="100%" height="100%">${svgContent}</svg>`,
    );
    // Chromium omits the alpha channel of an opaque image, as the App Store requires.
    await page.screenshot({
      path: join(outputDirectory, filename),
      omitBackground: true,
    });
    entries.push({ filename, idiom: 'universal', ...attributes });
  }
  const contents = { images: entries, info: { author: 'xcode', version: 1 } };
  writeFileSync(
    join(outputDirectory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

export async function writeIosAssets(logo: Logo): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    for (const imageSet of buildImageSets(logo)) {
      await writeImageSet(browser, imageSet);
    }
  } finally {
    await browser.close();
  }
}
