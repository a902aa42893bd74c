import { runWithDisposal, runWithDisposalAsync } from './disposal';

it('disposes in the reverse order of tracking', () => {
  const disposedNames = [];

  runWithDisposal((track) => {
    track({ dispose: () => disposedNames.push('surface') });
    track({ dispose: () => disposedNames.push('paint') });
  });

  expect(disposedNames).toEqual(['paint', 'surface']);
});

it('disposes after a rejection', async () => {
  const image = { dispose: jest.fn() };

  const result = runWithDisposalAsync(async (track) => {
    track(image);
    throw new Error('failed');
  });

  await expect(result).rejects.toThrow('failed');
  expect(image.dispose).toHaveBeenCalledTimes(1);
});

it('accepts a native object without a dispose method', () => {
  expect(() => runWithDisposal((track) => track({}))).not.toThrow();
});
