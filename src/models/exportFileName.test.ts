import { deduplicateFileNames, formatExportFileName } from './exportFileName';

const DATE = new Date(2027, 0, 9, 6, 2, 4);

test('names a file by its local date and time, padded with zeros', () => {
  expect(formatExportFileName(DATE, 'jpg')).toBe(
    'FourCut-2027-01-09-060204.jpg',
  );
});

test('puts a label before the date', () => {
  expect(formatExportFileName(DATE, 'jpg', 'Story')).toBe(
    'FourCut-Story-2027-01-09-060204.jpg',
  );
});

test('numbers repeated names from 2', () => {
  const files = ['a.jpg', 'a.png', 'a.jpg', 'a.jpg'].map((fileName) => ({
    path: 'cache/file',
    fileName,
  }));

  const fileNames = deduplicateFileNames(files).map((file) => file.fileName);

  expect(fileNames).toEqual(['a.jpg', 'a.png', 'a-2.jpg', 'a-3.jpg']);
});
