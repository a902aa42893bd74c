import {
  Skia,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';

import type { FilterRecipe } from './filterRecipes';

// The luma weights favour red over Rec. 709, which keeps dark skin from turning muddy in greyscale.
const TONE_SKSL = `
uniform shader photo;
uniform float saturation;
uniform float3 midtones;
uniform float contrast;
uniform float3 blackPoint;
uniform float3 whitePoint;

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  float luma = dot(color, float3(0.36, 0.54, 0.10));
  color = saturate(mix(float3(luma), color, saturation));
  color += midtones * color * (1.0 - color);
  color = mix(color, color * color * (3.0 - 2.0 * color), contrast);
  return half4(mix(blackPoint, whitePoint, color), 1.0);
}`;

// Compiled once for the whole process, because the preview redraws on every slider movement.
let toneEffect: SkRuntimeEffect | null = null;

/** Returns `photoShader` with the colour steps of `recipe`. The caller disposes both shaders. */
export const createToneShader = (
  photoShader: SkShader,
  {
    saturation = 1,
    midtones = [0, 0, 0],
    contrast = 0,
    blackPoint = [0, 0, 0],
    whitePoint = [1, 1, 1],
  }: FilterRecipe,
): SkShader => {
  toneEffect ??= Skia.RuntimeEffect.Make(TONE_SKSL);
  if (!toneEffect) throw new Error('Could not compile TONE_SKSL');
  return toneEffect.makeShaderWithChildren(
    [saturation, ...midtones, contrast, ...blackPoint, ...whitePoint],
    [photoShader],
  );
};
