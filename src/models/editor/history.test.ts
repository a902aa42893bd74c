import { EMPTY_HISTORY, recordStep, redoStep, undoStep } from './history';

it('has nothing to undo or redo when empty', () => {
  expect(undoStep(EMPTY_HISTORY, 'a')).toBeNull();
  expect(redoStep(EMPTY_HISTORY, 'a')).toBeNull();
});

it('redoes the value that was undone', () => {
  const undone = undoStep(recordStep(EMPTY_HISTORY, 'a', null), 'b');

  expect(undone.value).toBe('a');
  expect(redoStep(undone.history, 'a').value).toBe('b');
});

it('drops the redo steps when a new step is recorded', () => {
  const { history } = undoStep(recordStep(EMPTY_HISTORY, 'a', null), 'b');

  expect(recordStep(history, 'a', null).future).toEqual([]);
});

it('merges consecutive changes with the same key', () => {
  const history = recordStep(EMPTY_HISTORY, 'a', 'text');

  expect(recordStep(history, 'ab', 'text').past).toEqual(['a']);
});

it('keeps the latest 100 steps', () => {
  let history = EMPTY_HISTORY;

  for (let value = 0; value < 150; value += 1) {
    history = recordStep(history, value, null);
  }

  expect(history.past).toHaveLength(100);
  expect(history.past[0]).toBe(50);
});
