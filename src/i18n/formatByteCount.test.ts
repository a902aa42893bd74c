import { formatByteCount } from './formatByteCount';

describe('formatByteCount', () => {
  it.each([
    [0, '0 KB'],
    [412_300, '412 KB'],
    [999_700, '1 MB'],
    [2_340_000, '2.3 MB'],
    [86_400_000, '86 MB'],
    [7_050_000_000, '7.1 GB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(formatByteCount(byteCount)).toBe(expectedText);
  });
});
