import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnreadableStripError } from '@/actions/print/loadPrintTiles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';

interface Props {
  error: unknown;
  /** The sheet's number, from 1. */
  position: number;
  onRetry: () => void;
  onRemoveStrip: (stripId: string) => void;
}

export const SheetPreviewError = ({
  error,
  position,
  onRetry,
  onRemoveStrip,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isStripUnreadable = error instanceof UnreadableStripError;
  return (
    <View className="w-full max-w-md flex-1 items-center justify-center gap-3 rounded-card bg-surface px-1">
      <Icon name="image-broken-variant" size={36} color="muted" />
      <AppText role="alert" size="sm" className="px-2 text-center">
        {isStripUnreadable
          ? t('print.unreadableSheet', { position })
          : t('print.previewFailed')}
      </AppText>
      <View className="max-w-full flex-row gap-2">
        {isStripUnreadable && (
          <Button
            isCompact
            variant="secondary"
            label={t('print.remove')}
            onPress={() => onRemoveStrip(error.stripId)}
            className="shrink"
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={onRetry}
          className="shrink"
        />
      </View>
    </View>
  );
};
