const joinPadded = (values: number[], separator: string): string =>
  values.map((value) => String(value).padStart(2, '0')).join(separator);

/** Returns the local date as `YYYY-MM-DD`. */
export const formatLocalDate = (date: Date): string =>
  joinPadded([date.getFullYear(), date.getMonth() + 1, date.getDate()], '-');

/** Returns a name such as `FourCut-2027-01-10-161204.jpg` in local time, with `label` before the date. */
export const formatExportFileName = (
  date: Date,
  extension: string,
  label?: string,
): string => {
  const prefix = label ? `FourCut-${label}` : 'FourCut';
  const time = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return `${prefix}-${formatLocalDate(date)}-${joinPadded(time, '')}.${extension}`;
};

/** A stored file, and the name under which it leaves the app. */
export interface ExportFile {
  /** A `FileService` path. */
  path: string;
  fileName: string;
}

/** Appends `-2`, `-3` and so on to the stem of each repeated `fileName`. */
export const deduplicateFileNames = (
  files: readonly ExportFile[],
): ExportFile[] => {
  const occurrenceCounts = new Map<string, number>();
  return files.map(({ path, fileName }) => {
    const occurrenceCount = (occurrenceCounts.get(fileName) ?? 0) + 1;
    occurrenceCounts.set(fileName, occurrenceCount);
    const suffix = occurrenceCount > 1 ? `-${occurrenceCount}` : '';
    return { path, fileName: fileName.replace(/\.\w+$/, `${suffix}$&`) };
  });
};
