import { drawCircle, drawGroup, drawLine, drawRepeated } from './shapes';

/** The lit and the shaded colour of each curtain. */
const CURTAINS = [
  ['#9CCBFA', '#6FA5EC'],
  ['#FFC2C7', '#F396A6'],
  ['#E4DAF0', '#BFB0D8'],
  ['#FFD9B0', '#F5B183'],
  ['#C9BBFA', '#A08EE8'],
] as const;

const BULB_COLORS = ['#FFF3C4', '#FFFFFF'];

/** A string of bulbs that hangs lowest at `centerX`. */
const drawLights = (centerX: number, lowestY: number): string => {
  const getY = (x: number): number => lowestY - (x - centerX) ** 2 / 3400;
  const getX = (index: number): number => centerX + (index - 10) * 104;
  const wire = drawRepeated(
    21,
    (index) => `${index ? 'L' : 'M'}${getX(index)} ${getY(getX(index))}`,
  );
  return (
    drawLine(wire, '#FFF', 3, 0.7) +
    drawRepeated(21, (index) =>
      drawGroup(
        { x: getX(index), y: getY(getX(index)) + 17 },
        drawCircle(0, 0, 46, 'url(#glow)'),
        drawLine('M0-16V-10', '#FFF', 9, 0.8),
        drawCircle(0, 2, 12, BULB_COLORS[index % 2] ?? '#FFF'),
      ),
    )
  );
};

/** A booth's curtain. Any `backdropIndex` from 0 selects a colour. */
export const drawBackdrop = (backdropIndex: number): string => {
  const [litColor, shadedColor] =
    CURTAINS[backdropIndex % CURTAINS.length] ?? CURTAINS[0];
  return `
    <linearGradient id="folds" gradientUnits="userSpaceOnUse" x1="0" x2="190" spreadMethod="repeat">
      <stop stop-color="${shadedColor}"/><stop offset=".22" stop-color="${litColor}"/>
      <stop offset=".42" stop-color="${litColor}"/><stop offset=".58" stop-color="${shadedColor}"/>
      <stop offset=".76" stop-color="${litColor}"/><stop offset="1" stop-color="${shadedColor}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#FFF6DC" stop-opacity=".75"/><stop offset="1" stop-color="#FFF6DC" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="spotlight">
      <stop stop-color="#FFF" stop-opacity=".45"/><stop offset="1" stop-color="#FFF" stop-opacity="0"/>
    </radialGradient>
    <rect x="-800" y="-620" width="1600" height="1240" fill="url(#folds)"/>
    <rect x="-800" y="-620" width="1600" height="1240" fill="${litColor}" opacity=".3"/>
    ${drawCircle(-40, -40, 640, 'url(#spotlight)')}
    ${drawLights(-250, -392)}${drawLights(330, -450)}`;
};
