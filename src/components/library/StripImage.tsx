import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';

import { getStripFilePath } from '@/actions/stripPaths';
import { useServices } from '@/hooks/useServices';

interface Props extends Pick<ImageProps, 'allowDownscaling' | 'onLoad'> {
  stripId: string;
  filePath: string;
  /** Replaces the image when its file is missing or cannot be decoded. */
  fallback: ReactElement;
}

/** One file of a saved strip, as large as fits in its parent. The parent carries the label. */
export const StripImage = ({
  stripId,
  filePath,
  fallback,
  ...imageProps
}: Props): ReactElement => {
  const { files } = useServices();
  const uri = files.getUri(getStripFilePath(stripId, filePath));
  // A recycled list item receives another strip, so the failure is tied to its URI.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === failedUri) return fallback;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit="contain"
      onError={() => setFailedUri(uri)}
      style={{ flex: 1 }}
      {...imageProps}
    />
  );
};
