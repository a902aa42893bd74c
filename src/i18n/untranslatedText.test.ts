import { spawnSync } from 'node:child_process';

const TRANSLATION_RULES = ['i18next/no-literal-string', 'no-restricted-syntax'];

const UNTRANSLATED_SNIPPETS = [
  `<AppText>Save</AppText>`,
  `<AppText>{'Save'}</AppText>`,
  `<Button label="Save" />`,
  `<Button label={'Save'} />`,
  `<View aria-label="Viewfinder" />`,
  `<TextInput placeholder="Write a caption" />`,
  `<ConfirmSheet actions={[{ label: 'Delete' }]} />`,
  `showToast('error', 'Could not save')`,
];

const TRANSLATED_SNIPPETS = [
  `<AppText>{t('common.save')}</AppText>`,
  `<Button icon="check" label={t('common.save')} />`,
  `showToast('error', t('gif.failed'))`,
];

/**
 * Lints `snippets` as the lines of one component file, and returns those that break a translation rule.
 * ESLint runs in a child process, because it loads its config with a dynamic import that Jest does not support.
 */
const findRejectedSnippets = (snippets) => {
  const { stdout, stderr } = spawnSync(
    'npx',
    [
      'eslint',
      '--format=json',
      '--stdin',
      '--stdin-filename=src/components/Example.tsx',
    ],
    { input: snippets.join(';\n'), encoding: 'utf8' },
  );
  if (!stdout) throw new Error(`ESLint produced no report: ${stderr}`);

  const [{ messages }] = JSON.parse(stdout);
  return messages
    .filter(({ ruleId }) => TRANSLATION_RULES.includes(ruleId))
    .map(({ line }) => snippets[line - 1]);
};

test('lint rejects untranslated text in a component, and only that', () => {
  const snippets = [...UNTRANSLATED_SNIPPETS, ...TRANSLATED_SNIPPETS];

  expect(findRejectedSnippets(snippets)).toEqual(UNTRANSLATED_SNIPPETS);
});
