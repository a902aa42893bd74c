import '@test/device/mockFileSystem';

import { containerPath, File, Paths } from '@test/device/fileSystemMock';

import { getAbsolutePath } from './filePaths';
import { fileService } from './fileService';

describe('paths', () => {
  it('encodes each segment of a URI', () => {
    expect(fileService.getUri('cache/a b/#1.jpg')).toBe(
      `${Paths.cache.uri}a%20b/%231.jpg`,
    );
  });

  it('decodes an absolute path', () => {
    expect(getAbsolutePath('documents/100%.jpg')).toBe(
      `${containerPath}/Documents/100%.jpg`,
    );
  });

  it.each(['', '/documents/a', 'other/a', 'documents/../a'])(
    'rejects "%s"',
    async (path) => {
      await expect(fileService.delete(path)).rejects.toThrow('is not under');
    },
  );
});

describe('writing', () => {
  it('creates missing parents', async () => {
    await fileService.writeBytes('documents/a/b/c.bin', Uint8Array.of(1, 2));

    expect([...(await fileService.readBytes('documents/a/b/c.bin'))]).toEqual([
      1, 2,
    ]);
  });

  it('stores text as UTF-8', async () => {
    await fileService.writeText('documents/note.txt', '네컷');

    expect(await fileService.readText('documents/note.txt')).toBe('네컷');
    expect(await fileService.getByteCount('documents/note.txt')).toBe(6);
  });

  it('rejects when the system writes only part of the bytes', async () => {
    const { write } = File.prototype;
    jest
      .spyOn(File.prototype, 'write')
      .mockImplementationOnce(function (bytes) {
        write.call(this, bytes.subarray(0, 1));
      });

    await expect(
      fileService.writeBytes('documents/a.bin', new Uint8Array(3)),
    ).rejects.toThrow('Wrote 1 of 3 bytes');
  });
});

describe.each(['copy', 'move'])('%s', (operation) => {
  beforeEach(() => fileService.writeText('documents/source/a.txt', 'a'));

  it('puts a file under missing parents', async () => {
    await fileService[operation]('documents/source/a.txt', 'cache/x/b.txt');

    expect(await fileService.readText('cache/x/b.txt')).toBe('a');
  });

  it('gives a directory the target name', async () => {
    await fileService[operation]('documents/source', 'documents/x/target');

    expect(await fileService.listDirectory('documents/x/target')).toEqual([
      'a.txt',
    ]);
  });

  it('rejects an existing target directory', async () => {
    await fileService.createDirectory('documents/target');

    await expect(
      fileService[operation]('documents/source', 'documents/target'),
    ).rejects.toThrow('it exists');
  });
});

describe('an absent path', () => {
  it('lists as empty', async () => {
    expect(await fileService.listDirectory('documents/absent')).toEqual([]);
  });

  it('has no byte count', async () => {
    expect(await fileService.getByteCount('documents/absent')).toBeNull();
  });

  it('can be deleted', async () => {
    await expect(
      fileService.delete('documents/absent'),
    ).resolves.toBeUndefined();
  });
});

it('deletes a directory tree', async () => {
  await fileService.writeText('documents/a/b/c.txt', 'c');

  await fileService.delete('documents/a');

  expect(await fileService.exists('documents/a')).toBe(false);
});

it('reports null when the system gives no free space', async () => {
  jest.replaceProperty(Paths, 'availableDiskSpace', undefined);

  expect(await fileService.getFreeByteCount()).toBeNull();
});
