import { Skia } from '@shopify/react-native-skia';

/** Imitates a phone that cannot allocate a surface of more than `maxHeight` rows. */
export const limitSurfaceHeight = (maxHeight) => {
  const makeSurface = Skia.Surface.Make.bind(Skia.Surface);
  jest
    .spyOn(Skia.Surface, 'Make')
    .mockImplementation((width, height) =>
      height > maxHeight ? null : makeSurface(width, height),
    );
};
