import type { FileService } from '@/services/file.service';
import type { KeyValueService } from '@/services/keyValue.service';

import { useDeviceStore } from '../device/device.store';
import type { Operation } from '../device/deviceState';
import { applyFault } from '../device/faults';

/** Wraps `method` so that a fault can match the paths or keys among its arguments. */
const wrapMethod =
  <Arguments extends unknown[], Result>(
    operation: Operation,
    method: (...methodArguments: Arguments) => Promise<Result>,
    getTargets: (...methodArguments: Arguments) => readonly string[],
  ) =>
  async (...methodArguments: Arguments): Promise<Result> => {
    await applyFault(operation, getTargets(...methodArguments));
    return method(...methodArguments);
  };

export const injectFileFaults = (files: FileService): FileService => ({
  ...files,
  listDirectory: wrapMethod('read', files.listDirectory, (path) => [path]),
  readBytes: wrapMethod('read', files.readBytes, (path) => [path]),
  readText: wrapMethod('read', files.readText, (path) => [path]),
  writeBytes: wrapMethod('write', files.writeBytes, (path, _bytes) => [path]),
  writeText: wrapMethod('write', files.writeText, (path, _text) => [path]),
  copy: wrapMethod('write', files.copy, (...paths) => paths),
  move: wrapMethod('write', files.move, (...paths) => paths),
  delete: wrapMethod('delete', files.delete, (path) => [path]),
  getFreeByteCount: () =>
    Promise.resolve(useDeviceStore.getState().freeByteCount),
});

export const injectKeyValueFaults = (
  keyValue: KeyValueService,
): KeyValueService => ({
  getAllKeys: wrapMethod('readRecord', keyValue.getAllKeys, () => []),
  getItem: wrapMethod('readRecord', keyValue.getItem, (key) => [key]),
  multiGet: wrapMethod('readRecord', keyValue.multiGet, (keys) => keys),
  setItem: wrapMethod('writeRecord', keyValue.setItem, (key, _value) => [key]),
  multiSet: wrapMethod('writeRecord', keyValue.multiSet, (entries) =>
    entries.map(([key]) => key),
  ),
  multiRemove: wrapMethod('writeRecord', keyValue.multiRemove, (keys) => keys),
});
