type CjkLanguage = 'ko' | 'ja' | 'zh';

const HANGUL_PATTERN = /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7af]/;
const KANA_PATTERN = /[\u3040-\u30ff\uff66-\uff9f]/;
const HAN_PATTERN = /[\u3400-\u9fff\uf900-\ufaff]/;

/**
 * Returns the languages whose fonts can draw the CJK characters of `text`, best first. Japanese and
 * Chinese share Han characters but shape them differently; kana or `appLanguage` decides the order.
 */
export const detectCjkLanguages = (
  text: string,
  appLanguage: string,
): CjkLanguage[] => {
  const hasKana = KANA_PATTERN.test(text);
  const languages: CjkLanguage[] = HANGUL_PATTERN.test(text) ? ['ko'] : [];
  if (!HAN_PATTERN.test(text)) {
    return hasKana ? [...languages, 'ja'] : languages;
  }
  return hasKana || appLanguage === 'ja'
    ? [...languages, 'ja', 'zh']
    : [...languages, 'zh', 'ja'];
};
