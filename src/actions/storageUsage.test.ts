import { createTestServices } from '@test/createTestServices';
import { seedStrip } from '@test/seedStrips';

import { getStorageUsage, isStorageLow } from './storageUsage';

describe('getStorageUsage', () => {
  it('sums strips with their thumbnails, and cuts', async () => {
    const services = createTestServices();
    const { bytes, thumbnail, cuts } = await seedStrip(services, {
      layoutId: 'strip2',
    });

    expect(await getStorageUsage(services)).toMatchObject({
      stripByteCount: bytes + thumbnail.bytes,
      cutByteCount: cuts[0].bytes + cuts[1].bytes,
    });
  });
});

describe('isStorageLow', () => {
  it.each([
    [99_999_999, true],
    [100_000_000, false],
    [null, false],
  ])('with %s bytes free is %s', async (freeByteCount, expected) => {
    const services = createTestServices();
    jest
      .spyOn(services.files, 'getFreeByteCount')
      .mockResolvedValue(freeByteCount);

    expect(await isStorageLow(services)).toBe(expected);
  });
});
