import JSZip from 'jszip';

import { createBackup } from '@/actions/backup/createBackup';
import { openBackup } from '@/actions/backup/openBackup';
import { restoreBackup } from '@/actions/backup/restoreBackup';

export const createBackupBytes = async (services) =>
  services.files.readBytes((await createBackup(services)).zipPath);

export const createPickedDocument = (
  { files },
  bytes,
  name = 'backup.zip',
) => ({
  name,
  byteCount: bytes.length,
  copyTo: (targetPath) => files.writeBytes(targetPath, bytes),
});

export const restoreBytes = async (services, bytes, mode, controls) => {
  const backup = await openBackup(
    services,
    createPickedDocument(services, bytes),
  );
  return restoreBackup(services, backup, mode, controls);
};

/** Returns the zip's files as a map from path to contents. */
export const unzipBytes = async (bytes) => {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const entries = new Map();
  for (const entry of Object.values(zip.files)) {
    if (!entry.dir)
      entries.set(entry.name, Buffer.from(await entry.async('uint8array')));
  }
  return entries;
};

/** Takes `[path, contents]` pairs, and deflates them as desktop tools do. */
export const zipEntries = (entries) => {
  const zip = new JSZip();
  for (const [path, contents] of entries) {
    zip.file(path, new Uint8Array(Buffer.from(contents)), {
      createFolders: false,
    });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
};

/** Unzips `bytes`, lets `edit` change the map of files, and zips the result. */
export const editZip = async (bytes, edit) => {
  const entries = await unzipBytes(bytes);
  edit(entries);
  return zipEntries(entries);
};

export const editZipJson = (bytes, path, patch) =>
  editZip(bytes, (entries) => {
    entries.set(
      path,
      JSON.stringify({ ...JSON.parse(entries.get(path)), ...patch }),
    );
  });
