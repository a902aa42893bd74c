import { AppState } from 'react-native';

import { systemService } from './systemService';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'ko-KR' }, { languageTag: 'en-GB' }],
}));

it('returns language tags in order of preference', () => {
  expect(systemService.getLocales()).toEqual(['ko-KR', 'en-GB']);
});

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports app state %s as %s', (state, expectedStatus) => {
  const listener = jest.fn();
  systemService.addAppStatusListener(listener);
  const [, emit] = AppState.addEventListener.mock.lastCall;

  emit(state);

  expect(listener).toHaveBeenCalledWith(expectedStatus);
});
