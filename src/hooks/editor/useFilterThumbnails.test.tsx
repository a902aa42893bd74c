import { decodeImage } from '@test/images';
import { createScene } from '@test/stripScene';
import { act, renderHook } from '@testing-library/react-native';

import { FILTER_IDS } from '@/models/filter';

import { ServicesContext } from '../useServices';
import { useFilterThumbnails } from './useFilterThumbnails';

const loadThumbnails = async ({ services, sources }) => {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const { result } = renderHook(() => useFilterThumbnails({ ...sources[0] }), {
    wrapper,
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return result.current;
};

beforeEach(() => jest.useFakeTimers());

it('gives a different thumbnail for each filter', async () => {
  const { uris } = await loadThumbnails(await createScene());

  expect(new Set(Object.values(uris)).size).toBe(FILTER_IDS.length);
});

it('gives square JPEGs', async () => {
  const { uris } = await loadThumbnails(await createScene());

  const image = await decodeImage(
    Buffer.from(uris.none.split(',')[1], 'base64'),
  );
  expect(image).toMatchObject({ format: 'jpeg', width: 192, height: 192 });
});

it('reports a missing cut', async () => {
  const scene = await createScene();
  await scene.services.files.delete(scene.sources[0].path);

  expect(await loadThumbnails(scene)).toEqual({ uris: null, hasFailed: true });
});
