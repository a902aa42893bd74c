import { matchLanguage } from './language';

describe('matchLanguage', () => {
  it.each([
    ['ko-KR', 'ko'],
    ['pt-PT', 'pt'],
    ['zh-TW', 'zh'],
    ['zh-Hant-HK', 'zh'],
    ['in-ID', 'id'],
  ])('maps %s to %s', (languageTag, expectedLanguage) => {
    expect(matchLanguage([languageTag])).toBe(expectedLanguage);
  });

  it('takes the first supported language in order of preference', () => {
    expect(matchLanguage(['sv-SE', 'de-DE', 'en-US'])).toBe('de');
  });

  it('falls back to English', () => {
    expect(matchLanguage(['sv-SE'])).toBe('en');
  });
});
