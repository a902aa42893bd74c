import { getFlashModes, getNextFlashMode, resolveLighting } from './lighting';

const BACK = { facing: 'back', hasFlash: true, hasTorch: true };
const BACK_WITHOUT_FLASH = { facing: 'back', hasFlash: false, hasTorch: false };
const FRONT_WITHOUT_FLASH = {
  facing: 'front',
  hasFlash: false,
  hasTorch: false,
};

test.each([
  ['off', 'on'],
  ['on', 'auto'],
  ['auto', 'torch'],
  ['torch', 'off'],
])('the flash mode after %s is %s', (mode, expectedMode) => {
  expect(getNextFlashMode(mode, BACK)).toBe(expectedMode);
});

test('a front camera without a flash offers the modes that the screen can replace', () => {
  expect(getFlashModes(FRONT_WITHOUT_FLASH)).toEqual(['off', 'on', 'torch']);
});

test('the torch stays on instead of flashing', () => {
  expect(resolveLighting('torch', BACK)).toMatchObject({
    isTorchOn: true,
    cameraFlash: 'off',
  });
});

test('the screen replaces a missing front flash', () => {
  expect(resolveLighting('on', FRONT_WITHOUT_FLASH)).toMatchObject({
    usesScreenFlash: true,
    cameraFlash: 'off',
  });
});

test('the screen replaces a missing front torch', () => {
  expect(resolveLighting('torch', FRONT_WITHOUT_FLASH)).toMatchObject({
    usesScreenTorch: true,
    isTorchOn: false,
  });
});

test('a mode that the camera cannot follow counts as off', () => {
  expect(resolveLighting('on', BACK_WITHOUT_FLASH)).toEqual(
    resolveLighting('off', BACK_WITHOUT_FLASH),
  );
});
