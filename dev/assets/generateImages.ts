/**
 * Draws the app icon and its variants into assets/images.
 * Run from the repository root: npx tsx dev/assets/generateImages.ts
 */
import sharp from 'sharp';

import { colors } from '../../src/theme/tokens';

// The logo is drawn around the origin, on a canvas from -512 to 512.
const PRINT = '<rect x="-290" y="-330" width="580" height="660" rx="64"/>';
const SPARKLE =
  '<path transform="translate(252 -326)" d="M0-104Q14-14 104 0Q14 14 0 104Q-14 14-104 0Q-14-14 0-104Z"/>';
const CELL = '<rect x="-118" y="-118" width="236" height="236" rx="36"/>';
const CAPTION = '<path d="M-70 264H70" stroke-width="24"/>';

const drawOpenEye = (x: number): string => `<path d="M${x}-38v18"/>`;
const drawClosedEye = (x: number): string =>
  `<path fill="none" d="M${x - 19}-22q19-26 38 0"/>`;

const SMILE = '<path fill="none" d="M-46 30q46 46 92 0"/>';
const CUTS = [
  {
    x: -130,
    y: -170,
    color: '#86EFAC',
    face: drawOpenEye(-42) + drawOpenEye(42) + SMILE,
  },
  {
    x: 130,
    y: -170,
    color: colors.accent,
    face: drawOpenEye(-42) + drawClosedEye(42) + SMILE,
  },
  {
    x: -130,
    y: 90,
    color: colors.accent,
    face: `${drawOpenEye(-42)}${drawOpenEye(42)}<ellipse cy="44" rx="13" ry="18"/>`,
  },
  {
    x: 130,
    y: 90,
    color: '#22C55E',
    face: `${drawClosedEye(-42)}${drawClosedEye(42)}<path d="M-38 26h76a38 38 0 0 1-76 0Z"/>`,
  },
];

interface Palette {
  print: string;
  /** Defaults to each cut's own colour. */
  cell?: string;
  face: string;
  caption: string;
  sparkle: string;
}

/** A tilted four-cut print with four expressions, and the flash at its corner. */
const drawLogo = (palette: Palette, scale: number): string => `
  <mask id="sparkleGap">
    <rect x="-512" y="-512" width="1024" height="1024" fill="white"/>
    <g stroke="black" stroke-width="44" stroke-linejoin="round" transform="translate(30 4)">${SPARKLE}</g>
  </mask>
  <g transform="scale(${scale}) translate(0 24) rotate(-7)" stroke-linecap="round" stroke-linejoin="round">
    <g mask="url(#sparkleGap)">
      <g fill="${palette.print}">${PRINT}</g>
      ${CUTS.map(
        ({ x, y, color, face }) => `
        <g transform="translate(${x} ${y})">
          <g fill="${palette.cell ?? color}">${CELL}</g>
          <g fill="${palette.face}" stroke="${palette.face}" stroke-width="22">${face}</g>
        </g>`,
      ).join('')}
      <g stroke="${palette.caption}">${CAPTION}</g>
    </g>
    <g fill="${palette.sparkle}" stroke="${palette.sparkle}" stroke-width="10" transform="translate(30 4)">${SPARKLE}</g>
  </g>`;

const COLOR_PALETTE: Palette = {
  print: colors.foreground,
  face: colors.onAccent,
  caption: '#D4D4D4',
  sparkle: colors.accent,
};

/** White is opaque and black is transparent once the logo is used as a mask. */
const MASK_PALETTE: Palette = {
  print: 'white',
  cell: 'black',
  face: 'white',
  caption: 'black',
  sparkle: 'white',
};

const drawBackground = (cornerRadius = 0): string => `
  <radialGradient id="glow" cx="0.72" cy="0.16" r="0.95">
    <stop stop-color="${colors.accentSurface}"/>
    <stop offset="1" stop-color="${colors.background}"/>
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="url(#glow)"/>`;

/** Android guarantees only a central circle of 66 dp in the 108 dp layer. */
const ADAPTIVE_SCALE = 0.62;

const IMAGES = [
  {
    name: 'icon',
    body: drawBackground() + drawLogo(COLOR_PALETTE, 0.98),
    // The App Store rejects an icon with an alpha channel.
    isOpaque: true,
  },
  { name: 'adaptive-background', body: drawBackground(), isOpaque: true },
  {
    name: 'adaptive-foreground',
    body: drawLogo(COLOR_PALETTE, ADAPTIVE_SCALE),
  },
  {
    name: 'adaptive-monochrome',
    body: `<mask id="logo">${drawLogo(MASK_PALETTE, ADAPTIVE_SCALE)}</mask>
      <rect x="-512" y="-512" width="1024" height="1024" fill="white" mask="url(#logo)"/>`,
  },
  { name: 'splash', body: drawLogo(COLOR_PALETTE, 1) },
  {
    name: 'favicon',
    body: drawBackground(220) + drawLogo(COLOR_PALETTE, 1.12),
    sizePx: 96,
  },
];

const writeImages = async (): Promise<void> => {
  for (const { name, body, isOpaque, sizePx = 1024 } of IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${body}</svg>`;
    const image = sharp(Buffer.from(svg)).resize(sizePx);
    await (isOpaque ? image.removeAlpha() : image)
      .png({ compressionLevel: 9 })
      .toFile(`assets/images/${name}.png`);
  }
};

void writeImages();
