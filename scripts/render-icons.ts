// Renders the app icons and splash images from the logo. Requires rsvg-convert (librsvg).
import { execFileSync } from 'node:child_process';

import { THEME_COLORS } from '@/constants/colors';
import { LOGO_MOUNTAIN_PATH, LOGO_TRAIL_PATH } from '@/constants/logo';

type IconImage = {
  name: string;
  sizePx: number;
  /** The logo's width as a fraction of the image's. */
  scale: number;
  color: string;
  background?: string;
};

const { dark, light } = THEME_COLORS;

const IMAGES: IconImage[] = [
  { name: 'icon', sizePx: 1024, scale: 0.68, color: dark.text, background: dark.background },
  // Android masks adaptive icons to a circle of about 61% of the image.
  { name: 'adaptive-icon', sizePx: 1024, scale: 0.46, color: dark.text },
  { name: 'monochrome-icon', sizePx: 1024, scale: 0.46, color: '#FFFFFF' },
  { name: 'notification-icon', sizePx: 96, scale: 0.96, color: '#FFFFFF' },
  { name: 'splash-dark', sizePx: 512, scale: 1, color: dark.text },
  { name: 'splash-light', sizePx: 512, scale: 1, color: light.text },
  { name: 'favicon', sizePx: 48, scale: 0.8, color: dark.text, background: dark.background },
];

function createIconSvg({ scale, color, background = 'none' }: IconImage): string {
  const side = 64 / scale;
  const left = (64 - side) / 2;
  // A triangle looks centred when it sits slightly above the middle.
  const top = left + (scale < 0.9 ? 3 : 0);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${side} ${side}" stroke-linejoin="round" stroke-linecap="round">
    <mask id="trail" maskUnits="userSpaceOnUse" x="0" y="0" width="64" height="64">
      <rect width="64" height="64" fill="#fff"/>
      <path d="${LOGO_TRAIL_PATH}" fill="none" stroke="#000" stroke-width="4"/>
    </mask>
    <rect x="${left - 1}" y="${top - 1}" width="${side + 2}" height="${side + 2}" fill="${background}"/>
    <path d="${LOGO_MOUNTAIN_PATH}" fill="${color}" stroke="${color}" stroke-width="5" mask="url(#trail)"/>
  </svg>`;
}

for (const image of IMAGES) {
  const outputPath = `assets/images/${image.name}.png`;
  execFileSync('rsvg-convert', ['--width', String(image.sizePx), '--output', outputPath], {
    input: createIconSvg(image),
  });
}
