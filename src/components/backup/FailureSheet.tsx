import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { formatByteCount } from '@/i18n/formatByteCount';
import { BackupError, type BackupFailure } from '@/models/backupError';

interface Props {
  /** Null closes the sheet. */
  failure: { error: unknown } | null;
  operation: 'create' | 'restore';
  onRetry: () => void;
  onClose: () => void;
}

const describeFailure = (
  t: TFunction,
  operation: Props['operation'],
  failure: BackupFailure | undefined,
): { title: string; message: string } => {
  switch (failure?.type) {
    case 'unreadable':
      return {
        title: t('backup.failure.unreadableTitle'),
        message: t(`backup.failure.reasons.${failure.reason}`),
      };
    case 'newerVersion':
      return {
        title: t('backup.failure.newerVersionTitle'),
        message: t('backup.failure.newerVersionMessage'),
      };
    case 'notEnoughSpace':
      return {
        title: t('backup.failure.spaceTitle'),
        message: t('backup.failure.spaceMessage', {
          required: formatByteCount(failure.requiredByteCount),
          free: formatByteCount(failure.freeByteCount),
        }),
      };
    case undefined:
      return {
        title: t(`backup.failure.${operation}Title`),
        message: t(`backup.failure.${operation}Message`),
      };
  }
};

export const FailureSheet = ({
  failure,
  operation,
  onRetry,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const knownFailure =
    failure?.error instanceof BackupError ? failure.error.failure : undefined;
  const isFileRefused =
    knownFailure !== undefined && knownFailure.type !== 'notEnoughSpace';
  return (
    <ConfirmSheet
      isOpen={failure !== null}
      onClose={onClose}
      {...describeFailure(t, operation, knownFailure)}
      actions={[
        {
          label: t(
            isFileRefused ? 'backup.failure.chooseAnother' : 'common.retry',
          ),
          onPress: onRetry,
        },
        { label: t('common.close'), onPress: onClose },
      ]}
    >
      {knownFailure && (
        <View className="mb-4 flex-row items-center gap-3 rounded-tile bg-background px-4 py-3">
          <Icon name="shield-check-outline" size={20} color="accent" />
          <AppText size="sm" className="flex-1">
            {t('backup.failure.unchanged')}
          </AppText>
        </View>
      )}
    </ConfirmSheet>
  );
};
