import type { Friend } from './friends';
import {
  drawCircle,
  drawClipped,
  drawFill,
  drawGroup,
  drawHeart,
  drawLine,
  LINE_COLOR,
} from './shapes';

const MOUTH_COLOR = '#7A2436';
const TONGUE_COLOR = '#FF8591';

/** Each is the eye on the picture's right; the other is its reflection. */
const EYES = {
  open:
    `<ellipse rx="17" ry="21" fill="${LINE_COLOR}"/>` +
    drawFill('M-11 9Q0 15 11 9Q8 18 0 18Q-8 18-11 9Z', '#94604F') +
    drawLine('M-17-9Q-2-27 18-12L27-17', LINE_COLOR, 6),
  wide:
    `<ellipse rx="23" ry="26" fill="#FFF"/>` +
    `<ellipse cx="-2" rx="17" ry="20" fill="${LINE_COLOR}"/>` +
    drawLine('M-23-4C-22-32 20-32 23-8L31-14', LINE_COLOR, 5.5),
  happy: drawLine('M-21 8Q0-20 21 6L28 3', LINE_COLOR, 7.5),
  closed: drawLine('M-21 0Q0 19 22-1M15 6L22 14M3 10L5 19', LINE_COLOR, 6),
  squeezed: drawLine('M19-14L-16 2L20 13', LINE_COLOR, 7.5),
  heart: drawGroup({ scale: 0.58, angle: 8 }, drawHeart('#F43F66')),
};

const BROWS = {
  relaxed: 'M37-21Q54-31 73-23',
  raised: 'M36-28Q54-40 74-29',
};

const drawOpenMouth = (id: string, path: string, tongueY: number): string =>
  drawLine(path, MOUTH_COLOR, 5) +
  drawClipped(
    id,
    path,
    drawFill(path, MOUTH_COLOR),
    drawCircle(0, tongueY, 27, TONGUE_COLOR),
    drawFill('M-50-20H50V1Q0 14-50 1Z', '#FFF'),
  );

const MOUTHS = {
  smile: (lipColor: string) => drawLine('M-28 0Q0 27 28 0', lipColor, 7),
  smirk: (lipColor: string) => drawLine('M-20 10Q10 20 30-2', lipColor, 7),
  cat: (lipColor: string) =>
    drawLine('M-30 2Q-15 24 0 3Q15 24 30 2', lipColor, 6.5),
  kiss: (lipColor: string) =>
    drawLine('M-5-8C17-12 19 4 2 7C19 10 17 26-5 22', lipColor, 7),
  grin: () =>
    drawOpenMouth('grin', 'M-36-6Q0 0 36-6C38 18 18 34 0 34S-38 18-36-6Z', 47),
  laugh: () =>
    drawOpenMouth('laugh', 'M-42-9Q0-4 42-9C46 24 22 46 0 46S-46 24-42-9Z', 50),
  gasp: () => drawOpenMouth('gasp', 'M0-4C26-4 26 46 0 46S-26-4 0-4Z', 56),
  tongue: (lipColor: string) =>
    drawFill('M-10 10L24 6C34 46-8 54-10 10Z', TONGUE_COLOR) +
    drawLine('M8 13L9 25', '#E0566B', 3.5) +
    drawLine('M-30 0Q0 20 32-2', lipColor, 7),
};

export interface Expression {
  eyes: keyof typeof EYES | 'wink';
  mouth: keyof typeof MOUTHS;
}

const drawEye = (name: keyof typeof EYES, side: 1 | -1): string =>
  drawGroup(
    { x: 55 * side, y: 14 },
    drawGroup({ isFlipped: side < 0 }, EYES[name]),
    // The highlights are not reflected, because one light makes both.
    name === 'open' || name === 'wide'
      ? drawCircle(-5, -7, 6, '#FFF') + drawCircle(7, 5, 2.8, '#FFF')
      : '',
  );

export const drawFace = (
  friend: Friend,
  { eyes, mouth }: Expression,
): string => {
  const browPath = eyes === 'wide' ? BROWS.raised : BROWS.relaxed;
  const brow = drawLine(browPath, friend.browColor, 6);
  return [
    '<ellipse cx="-80" cy="56" rx="40" ry="30" fill="url(#blush)"/>',
    '<ellipse cx="80" cy="56" rx="40" ry="30" fill="url(#blush)"/>',
    friend.faceDetails,
    brow,
    drawGroup({ isFlipped: true }, brow),
    drawEye(eyes === 'wink' ? 'open' : eyes, -1),
    drawEye(eyes === 'wink' ? 'squeezed' : eyes, 1),
    drawLine('M-9 46Q0 54 9 46', friend.skinShadowColor, 6),
    drawGroup({ y: 76 }, MOUTHS[mouth](friend.lipColor)),
  ].join('');
};
