import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Size } from '@/helpers/rect';
import { useServices } from '@/hooks/useServices';
import type { CellSource } from '@/models/cellSource';
import { computeCropRect } from '@/models/crop';

/** The size must have the aspect ratio of the layout's cell. */
interface Props extends Size {
  source: CellSource;
  borderRadius?: number;
}

/** Shows the part of a cut that its cell keeps. */
export const CutThumbnail = ({
  source,
  width,
  height,
  borderRadius = 8,
}: Props): ReactElement => {
  const { files } = useServices();
  const cropRect = computeCropRect(source, { width, height }, source.crop);
  const scale = width / cropRect.width;
  return (
    <View
      aria-hidden
      className="overflow-hidden bg-control"
      style={{ width, height, borderRadius }}
    >
      <Image
        source={files.getUri(source.path)}
        alt=""
        // The file is already local; a disk cache would keep a copy of a deleted photo.
        cachePolicy="memory"
        contentFit="fill"
        style={{
          position: 'absolute',
          left: -cropRect.x * scale,
          top: -cropRect.y * scale,
          width: source.width * scale,
          height: source.height * scale,
        }}
      />
    </View>
  );
};
