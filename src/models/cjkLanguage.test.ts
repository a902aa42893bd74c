import { detectCjkLanguages } from './cjkLanguage';

it.each([
  ['Việt', 'ko', []],
  ['우리', 'en', ['ko']],
  ['ありがとう', 'en', ['ja']],
  ['東京タワー', 'zh', ['ja', 'zh']],
  ['東京', 'ja', ['ja', 'zh']],
  ['你好', 'en', ['zh', 'ja']],
])(
  'reads %s in the app language %s as %j',
  (text, appLanguage, expectedLanguages) => {
    expect(detectCjkLanguages(text, appLanguage)).toEqual(expectedLanguages);
  },
);
