import { icons as emojiSet } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';

import type { Picture } from './pictures';

const EMOJI_VIEW_BOX_SIDE = 32;

/** Above the middle, because a card's text covers the lower 40% of the picture. */
const CENTER_Y_FRACTION = 0.39;

/** Returns a square JPEG of the emoji on a coloured background. */
export const drawPicture = (
  { emoji, hue, emojiSidePixels, rotationDegrees, isMirrored }: Picture,
  sidePixels: number,
): Promise<Buffer> => {
  const icon = emojiSet.icons[emoji];
  if (!icon) {
    throw new Error(`emoji "${emoji}" is not in @iconify-json/fluent-emoji`);
  }
  const scale = emojiSidePixels / EMOJI_VIEW_BOX_SIDE;
  const transform = [
    `translate(${sidePixels / 2} ${sidePixels * CENTER_Y_FRACTION})`,
    `rotate(${rotationDegrees})`,
    `scale(${isMirrored ? -scale : scale} ${scale})`,
    `translate(${-EMOJI_VIEW_BOX_SIDE / 2} ${-EMOJI_VIEW_BOX_SIDE / 2})`,
  ].join(' ');
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}">
      <radialGradient id="background" cy="${CENTER_Y_FRACTION}" r="0.75">
        <stop offset="0.1" stop-color="hsl(${hue}, 85%, 93%)"/>
        <stop offset="0.55" stop-color="hsl(${hue}, 64%, 81%)"/>
        <stop offset="1" stop-color="hsl(${hue}, 46%, 62%)"/>
      </radialGradient>
      <rect width="100%" height="100%" fill="url(#background)"/>
      <g transform="${transform}">${icon.body}</g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
};
