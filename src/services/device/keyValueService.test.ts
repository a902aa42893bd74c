import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyValueService } from './keyValueService';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads back what it stored, and null for a removed key', async () => {
  await keyValueService.multiSet([
    ['a', '1'],
    ['b', '2'],
  ]);
  await keyValueService.multiRemove(['b']);

  expect(await keyValueService.multiGet(['a', 'b'])).toEqual([
    ['a', '1'],
    ['b', null],
  ]);
});

it('does not pass an empty list to multiSet', async () => {
  await keyValueService.multiSet([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});
