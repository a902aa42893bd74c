import {
  drawCircle,
  drawClipped,
  drawFill,
  drawFlower,
  drawGroup,
  drawHeart,
  drawLine,
  drawPair,
  drawRepeated,
  HEART_PATH,
  LINE_COLOR,
  SPARKLE_PATH,
  STAR_PATH,
} from './shapes';

const GOLD = '#FFD15C';
const PINK = '#FF5C8A';
const CONFETTI_COLORS = [GOLD, PINK, '#FFFFFF', '#5AD1B3', '#8C7BFF'];

const drawGlasses = (lensPath: string, frameColor: string): string =>
  drawLine('M-14 4Q0-4 14 4M-128-4L-100 2M128-4L100 2', frameColor, 9) +
  drawPair(
    drawGroup(
      { x: 58, y: 16 },
      drawFill(lensPath, LINE_COLOR),
      drawLine(lensPath, frameColor, 10),
      drawLine('M-22 2L-8-14M-8 8L2-3', '#FFF', 5, 0.55),
    ),
  );

export const HEART_GLASSES = drawGlasses(HEART_PATH, PINK);
export const ROUND_GLASSES = drawGlasses(
  'M-46-6C-46-50 52-50 52-6C52 54-46 54-46-6Z',
  '#FFFAF2',
);

const HAT_PATH = 'M-62 0L0-140L62 0Q0 26-62 0Z';

export const drawPartyHat = (color: string, angle: number): string =>
  drawGroup(
    { angle },
    drawGroup(
      { y: -158, scale: 0.8 },
      drawClipped(
        `hat${angle}`,
        HAT_PATH,
        drawFill(HAT_PATH, color),
        drawLine('M-70 0L70-44M-70-44L70-88M-70-88L70-132', '#FFF', 13, 0.85),
      ),
      drawCircle(0, -140, 18, GOLD),
    ),
  );

export const drawCatCostume = (color: string): string =>
  drawPair(
    drawGroup(
      { x: 92, y: -150, angle: 30 },
      drawFill('M-50 10Q-36-62 0-88Q36-62 50 10Q0-6-50 10Z', color),
      drawFill('M-26 0Q-18-42 0-58Q18-42 26 0Q0-6-26 0Z', '#FF9DB4'),
    ),
    drawLine('M76 50L116 42M78 64L116 68', LINE_COLOR, 4),
  ) + drawFill('M-13 40Q0 34 13 40Q8 56 0 56T-13 40Z', '#F0627A');

export const CROWN = drawGroup(
  { x: -14, y: -172, angle: -8 },
  drawFill('M-66 10L-82-66L-38-32L0-84L38-32L82-66L66 10Q0 26-66 10Z', GOLD),
  drawLine('M-64 6Q0 22 64 6', '#E8A931', 12),
  drawPair(drawCircle(82, -68, 10, '#FFF')),
  drawCircle(0, -86, 11, '#FFF'),
  drawGroup({ y: -20, scale: 0.32 }, drawHeart(PINK)),
);

export const MOUSTACHE = drawGroup(
  { y: 62 },
  drawLine('M-58 10L-128 130', '#B9742A', 7),
  drawPair(
    drawFill('M0-6C26-30 44 12 70 2Q82-4 80-18C104 22 40 42 0 12Z', LINE_COLOR),
  ),
);

export const FLOWER_CROWN = drawRepeated(7, (index) =>
  drawGroup(
    { angle: index * 19 - 57 },
    drawGroup(
      { y: -150, scale: index % 2 ? 0.5 : 0.66 },
      drawFlower(index % 2 ? '#FF9DB4' : '#FFFAF2', GOLD),
    ),
  ),
);

export const HEART_CUSHION = drawGroup(
  { y: 205, scale: 2.3, angle: -4 },
  drawLine(HEART_PATH, '#D92B55', 3),
  drawHeart('#F43F66'),
);

const DOODLES = {
  heart: drawHeart(PINK),
  sparkle: drawFill(SPARKLE_PATH, '#FFF'),
  star: drawFill(STAR_PATH, GOLD) + drawLine(STAR_PATH, GOLD, 12),
  burst: drawLine('M-44 20L-74-14M0 0V-48M44 20L74-14', '#FFF', 15),
  snore: drawLine('M-30-32H30L-30 32H30', '#FFF', 17),
  note:
    drawLine('M-16 34V-38L40-50V20', '#FFF', 12) +
    drawCircle(-31, 36, 20, '#FFF') +
    drawCircle(25, 22, 20, '#FFF'),
};

export const drawDoodles = (
  name: keyof typeof DOODLES,
  ...placements: [x: number, y: number, scale: number][]
): string =>
  placements
    .map(([x, y, scale]) =>
      drawGroup({ x, y, scale, angle: x / 22 }, DOODLES[name]),
    )
    .join('');

/** Multiples of these irrational numbers spread points evenly without a visible grid. */
const SPREAD = { x: 0.7548777, y: 0.5698403 };

export const CONFETTI = drawRepeated(110, (index) => {
  const x = (((index * SPREAD.x) % 1) - 0.5) * 1520;
  const y = (((index * SPREAD.y) % 1) - 0.5) * 1200;
  const isOverFace = Math.abs(x) < 330 && y > -150 && y < 120;
  if (isOverFace) return '';
  const color = CONFETTI_COLORS[index % CONFETTI_COLORS.length] ?? GOLD;
  const path = index % 3 ? 'M-8 0H8' : 'M-18 0q9-14 18 0t18 0';
  return drawGroup(
    { x, y, angle: index * 47 },
    drawLine(path, color, index % 3 ? 12 : 7),
  );
});
