import { formatByteCount } from './formatByteCount';
import { i18n } from './i18n';

describe('plurals without a native Intl.PluralRules', () => {
  it.each([
    ['en', 0, '0 cuts'],
    ['en', 1, '1 cut'],
    ['de', 1, '1 Foto'],
    ['de', 4, '4 Fotos'],
    ['fr', 0, '0 photo'],
    ['es', 4, '4 fotos'],
    ['ko', 1, '1컷'],
    ['vi', 4, '4 ảnh'],
  ])('in %s, counts %d as "%s"', (language, count, expectedText) => {
    expect(i18n.t('common.cutCount', { lng: language, count })).toBe(
      expectedText,
    );
  });
});

describe('numbers', () => {
  it.each([
    ['en', '12,345'],
    ['de', '12.345'],
    ['fr', '12\u202f345'],
  ])('in %s, groups digits as "%s"', (language, expectedText) => {
    expect(i18n.t('stats.count', { lng: language, count: 12_345 })).toBe(
      expectedText,
    );
  });

  it.each([
    ['ja', '1.5×'],
    ['pt', '1,5×'],
  ])('in %s, writes a decimal as "%s"', (language, expectedText) => {
    expect(i18n.t('camera.zoomValue', { lng: language, value: 1.5 })).toBe(
      expectedText,
    );
  });
});

describe('sizes', () => {
  afterEach(() => i18n.changeLanguage('en'));

  it.each([
    ['ko', '2.3 MB'],
    ['de', '2,3 MB'],
    ['fr', '2,3 Mo'],
  ])('in %s, formats a size as "%s"', async (language, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatByteCount(2_340_000)).toBe(expectedText);
  });
});
