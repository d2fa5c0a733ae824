import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { PROJECT_ROOT } from './projectPaths';

interface Artwork {
  /** SVG elements, drawn around the origin. */
  content: string;
  /** The side of the visible square, in the units of `content`. */
  viewSize: number;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tumas/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const IOS_ICON_PIXELS = 1024;
const IOS_LAUNCH_LOGO_POINTS = 180;

const GRADIENT = `
  <linearGradient id="brand" gradientUnits="userSpaceOnUse" x1="-32" y1="-32" x2="32" y2="32">
    <stop stop-color="#0000FF"/><stop offset="1" stop-color="#DC1FFF"/>
  </linearGradient>`;

/** A price tag with its hole and the letter "t" cut out. */
const LOGO_MASK = `
  <mask id="logo">
    <g transform="rotate(14) translate(0 -1)" stroke-linecap="round" stroke-linejoin="round">
      <path d="M0 -20.5 L12.5 -10 V20 H-12.5 V-10 Z" fill="white" stroke="white" stroke-width="7"/>
      <circle cy="-15" r="2.4"/>
      <path d="M-1.8 -5.5 V9.5 Q-1.8 15 3.2 15 H5 M-6.2 0.6 H5" fill="none" stroke="black" stroke-width="4.6"/>
    </g>
  </mask>`;

const drawSquare = (side: number, attributes: string): string =>
  `<rect x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}" ${attributes}/>`;

const BACKGROUND = drawSquare(108, 'fill="url(#brand)"');
const ROUNDED_BACKGROUND = drawSquare(66, 'fill="url(#brand)" rx="15"');
const WHITE_LOGO = drawSquare(108, 'fill="white" mask="url(#logo)"');
const GRADIENT_LOGO = drawSquare(108, 'fill="url(#brand)" mask="url(#logo)"');

const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    viewSize: 72,
    content: ROUNDED_BACKGROUND + WHITE_LOGO,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    sizeDp: 108,
    viewSize: 108,
    content: BACKGROUND,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    viewSize: 108,
    content: WHITE_LOGO,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    viewSize: 54,
    content: WHITE_LOGO,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    sizeDp: 288,
    viewSize: 108,
    content: GRADIENT_LOGO,
  },
];

const renderArtwork = (
  { content, viewSize }: Artwork,
  sidePixels: number,
): Sharp => {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}" viewBox="${viewBox}">
        <defs>${GRADIENT}${LOGO_MASK}</defs>${content}
      </svg>`,
    ),
  );
};

const writePng = async (image: Sharp, relativePath: string): Promise<void> => {
  const outputFile = path.join(PROJECT_ROOT, relativePath);
  mkdirSync(path.dirname(outputFile), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputFile);
};

const generateAndroidImages = async (): Promise<void> => {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const image of ANDROID_IMAGES) {
      await writePng(
        renderArtwork(image, image.sizeDp * scale),
        `${ANDROID_RESOURCES}/${image.type}-${density}/${image.name}.png`,
      );
    }
  }
};

const generateIosImages = async (): Promise<void> => {
  const appIcon = { content: BACKGROUND + WHITE_LOGO, viewSize: 72 };
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    renderArtwork(appIcon, IOS_ICON_PIXELS).removeAlpha(),
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  );
  const launchLogo = { content: GRADIENT_LOGO, viewSize: 72 };
  for (const scale of IOS_SCALES) {
    await writePng(
      renderArtwork(launchLogo, IOS_LAUNCH_LOGO_POINTS * scale),
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
};

generateAndroidImages().then(generateIosImages);
