import { splitGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the first `maxCount` user-perceived characters of `text`. */
export const truncateGraphemes = (text: string, maxCount: number): string =>
  [...splitGraphemes(text)].slice(0, maxCount).join('');
