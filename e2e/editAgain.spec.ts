import { buildSticker } from '@test/buildSticker';

import { pressButton } from './support/buttons';
import { openEditAgain, saveStrip } from './support/editor';
import { readStrip } from './support/strips';
import { expect, test } from './support/test';
import { t } from './support/translate';

const HEART = buildSticker({ scale: 2 });

test.beforeEach(async ({ page, app }) => {
  await app.launch({
    path: '/viewer/sample-1',
    strips: [
      {
        layoutId: 'strip4',
        frameId: 'white',
        stickers: [HEART],
        favourite: true,
        note: 'Seoul',
      },
    ],
  });
  await openEditAgain(page);
  await page.getByRole('radio', { name: t('frames.cherry') }).click();
});

test('saving over a strip keeps its id, date, note, favourite and the rest of its design', async ({
  page,
  app,
}) => {
  const { createdAt } = (await readStrip(app, 'sample-1')).strip;

  const { strip } = await saveStrip(page, app, t('editor.save.overwrite'));

  expect(strip).toMatchObject({
    id: 'sample-1',
    createdAt,
    note: 'Seoul',
    favourite: true,
    stickers: [HEART],
    frameId: 'cherry',
  });
});

test('saving a copy leaves the original, and Back then leaves the Viewer', async ({
  page,
  app,
}) => {
  const original = await readStrip(app, 'sample-1');

  const { strip } = await saveStrip(page, app, t('editor.save.copy'));
  await pressButton(page, t('common.back'));

  expect(strip.frameId).toBe('cherry');
  expect(await readStrip(app, 'sample-1')).toEqual(original);
  await expect(page).toHaveURL('/');
});
