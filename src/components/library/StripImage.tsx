import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';

import { getStripFilePath } from '@/actions/stripPaths';
import { useServices } from '@/hooks/useServices';

interface Props extends Pick<ImageProps, 'allowDownscaling' | 'onLoad'> {
  stripId: string;
  filePath: string;
  /** Omit it when the parent carries the label. */
  label?: string;
  /** Replaces the image when its file is missing or cannot be decoded. */
  fallback?: ReactElement;
  onError?: () => void;
}

/** One file of a saved strip, as large as fits in its parent. */
export const StripImage = ({
  stripId,
  filePath,
  label,
  fallback,
  onError,
  ...imageProps
}: Props): ReactElement => {
  const { files } = useServices();
  const uri = files.getUri(getStripFilePath(stripId, filePath));
  // A recycled list item receives another strip, so the failure is tied to its URI.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (fallback && uri === failedUri) return fallback;
  return (
    <Image
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit="contain"
      onError={() => {
        setFailedUri(uri);
        onError?.();
      }}
      style={{ flex: 1 }}
      {...imageProps}
    />
  );
};
