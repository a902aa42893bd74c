import { findTextOverflows } from './findTextOverflows';
import { expect, test } from './test';

test('the overflow check reports each kind of overflow, and not text that wraps or scrolls', async ({
  page,
}) => {
  await page.setContent(`
    <style>body > div { width: 60px } p { margin: 0 } .line { white-space: nowrap }</style>
    <div class="line" style="overflow: hidden; text-overflow: ellipsis">an ellipsised label</div>
    <div style="overflow-wrap: break-word">Einstellungen</div>
    <div role="button"><p class="line">wider than its button</p></div>
    <div style="height: 20px; overflow: hidden"><p>too tall for its box</p></div>
    <div>text that can wrap</div>
    <div style="overflow-x: auto"><p class="line">text in a scrolling row</p></div>
  `);

  expect(await findTextOverflows(page)).toEqual([
    'truncated: an ellipsised label',
    'split in a word: Einstellungen',
    'outside its container: wider than its button',
    'outside its container: too tall for its box',
  ]);
});
