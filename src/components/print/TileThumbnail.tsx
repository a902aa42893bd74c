import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StripImage } from '@/components/library/StripImage';
import { scaleSize } from '@/helpers/scaleSize';
import { resolveFrame } from '@/models/frame';
import type { PrintTile } from '@/models/printTile';
import type { Strip } from '@/models/strip';
import { computeStripGeometry } from '@/models/stripGeometry';

interface Props {
  tile: PrintTile<Strip>;
  /** Points for each pixel of the sheet. */
  sheetScale: number;
}

/** Fills a tile with the strip's stored thumbnail, which shows without decoding a cut. */
export const TileThumbnail = ({ tile, sheetScale }: Props): ReactElement => {
  const { strip, scale, isRotated } = tile;
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ backgroundColor: resolveFrame(strip).colors[0] }}
    >
      <View
        style={{
          ...scaleSize(computeStripGeometry(strip), scale * sheetScale),
          transform: [{ rotate: isRotated ? '-90deg' : '0deg' }],
        }}
      >
        <StripImage stripId={strip.id} filePath={strip.thumbnail.filePath} />
      </View>
    </View>
  );
};
