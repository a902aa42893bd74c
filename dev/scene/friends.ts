import {
  drawCircle,
  drawFill,
  drawFlower,
  drawGroup,
  drawLine,
  drawPair,
  drawRepeated,
} from './shapes';

/** The markup is relative to the centre of the face, which is 256 units wide. */
export interface Friend {
  id: string;
  skinColor: string;
  skinShadowColor: string;
  lipColor: string;
  browColor: string;
  sleeveColor: string;
  sleeveShadowColor: string;
  /** Behind the neck and the face. */
  backHair: string;
  /** The outline of the hair over the face, which also casts a shadow on it. */
  fringePath: string;
  hairColor: string;
  headDetails: string;
  faceDetails: string;
  /** Clipped to the torso. */
  outfit: string;
  collar: string;
}

const BOB_COLOR = '#43293A';

export const BOB_FRIEND: Friend = {
  id: 'bob',
  skinColor: '#FFDCC4',
  skinShadowColor: '#EDAE94',
  lipColor: '#D9505F',
  browColor: '#6B4250',
  sleeveColor: '#FFC94D',
  sleeveShadowColor: '#E39F2B',
  hairColor: BOB_COLOR,
  backHair:
    drawFill(
      'M0-188C108-188 166-112 168-14C169 40 184 92 170 130C158 164 110 174 66 164L-66 164C-110 174-158 164-170 130C-184 92-169 40-168-14C-166-112-108-188 0-188Z',
      BOB_COLOR,
    ) +
    drawFill('M-128 30Q-140 130-96 167L96 167Q140 130 128 30Z', '#2D1A29') +
    drawPair(drawLine('M152 20Q164 84 150 128', '#634055', 5)),
  fringePath:
    'M0-176C96-176 156-110 156-10C158 44 148 78 112 104C124 56 120 0 102-56Q84-48 62-46Q57-66 50-84Q48-62 42-44Q4-39-32-44Q-38-64-39-88Q-48-66-51-45Q-80-47-103-56C-120 0-124 56-112 104C-148 78-158 44-156-10C-156-110-96-176 0-176Z',
  headDetails:
    drawLine('M-104-108Q-78-142-36-151M-12-154L10-154', '#80586F', 11) +
    drawGroup({ x: 112, y: -84, scale: 0.62 }, drawFlower('#FFF', '#FFC94D')) +
    drawLine('M118-34L148-42', '#FF8FA8', 8),
  faceDetails: drawPair(
    drawCircle(68, 52, 2.4, '#C9866B'),
    drawCircle(82, 48, 2.4, '#C9866B'),
    drawCircle(79, 61, 2.4, '#C9866B'),
  ),
  outfit:
    drawFill('M-76 150H76L58 800H-58Z', '#FFFAF2') +
    drawRepeated(13, (index) =>
      drawLine(`M-70 ${240 + index * 40}q70 16 140 0`, '#F0627A', 14),
    ) +
    drawPair(
      drawLine('M72 166Q58 420 68 800', '#E39F2B', 34),
      drawLine('M76 166Q62 420 72 800', '#FFD878', 30),
    ) +
    drawRepeated(5, (index) => drawCircle(68, 300 + index * 90, 8, '#B9742A')),
  collar: drawLine('M-48 166Q0 226 48 166', '#FFFAF2', 16),
};

const CURL_COLOR = '#38201E';
const CURL_COUNT = 15;

/** Draws around the hair's centre, from one jaw over the crown to the other. */
const drawAroundHair = (draw: (index: number) => string): string =>
  drawRepeated(CURL_COUNT, (index) =>
    drawGroup({ y: -44, angle: -133 + index * 19 }, draw(index)),
  );

export const CURLY_FRIEND: Friend = {
  id: 'curly',
  skinColor: '#C4845A',
  skinShadowColor: '#9A5B3B',
  lipColor: '#8E2F3C',
  browColor: CURL_COLOR,
  sleeveColor: '#3DAE92',
  sleeveShadowColor: '#26846F',
  hairColor: CURL_COLOR,
  backHair:
    drawCircle(0, -44, 156, CURL_COLOR) +
    drawAroundHair((index) =>
      drawCircle(0, -146, index % 2 ? 40 : 47, CURL_COLOR),
    ) +
    drawAroundHair((index) =>
      drawLine(
        `M-14 ${index % 2 ? -150 : -162}a15 15 0 0 1 27 2`,
        '#664038',
        5,
      ),
    ),
  fringePath:
    'M-134-4C-160-110-90-170 0-170C90-170 160-110 134-4Q110-12 112-42Q80-40 76-72Q44-62 30-96Q8-66-24-80Q-44-50-78-62Q-84-34-114-36Q-112-12-134-4Z',
  headDetails:
    drawLine('M-136-66C-112-164 112-164 136-66', '#FF8A65', 24) +
    drawLine('M-96-112Q-70-131-36-137', '#FFB79C', 6) +
    drawPair(
      '<circle cx="133" cy="78" r="25" fill="none" stroke="#FFD15C" stroke-width="7"/>',
    ),
  faceDetails: drawCircle(-62, 88, 3.2, '#5C3324'),
  outfit: drawRepeated(24, (index) => {
    const row = Math.floor(index / 4);
    const x = (index % 4) * 104 - (row % 2 ? 130 : 182);
    return drawGroup(
      { x, y: 262 + row * 84, scale: 0.34, angle: index * 23 },
      drawFlower('#E9FFF6', '#FFD15C'),
    );
  }),
  collar: drawPair(
    drawFill(
      'M0 208Q22 262 66 246Q102 222 62 164L44 158Q40 194 0 208Z',
      '#26846F',
    ),
    drawFill(
      'M0 202Q22 254 66 238Q100 214 62 162L44 154Q40 190 0 202Z',
      '#FFFAF2',
    ),
  ),
};
