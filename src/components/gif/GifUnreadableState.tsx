import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

interface Props {
  onRetry: () => void;
}

export const GifUnreadableState = ({ onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="image-broken-variant"
      title={t('gif.unreadableTitle')}
      message={t('gif.unreadableMessage')}
      actions={[
        { label: t('common.retry'), icon: 'refresh', onPress: onRetry },
      ]}
    />
  );
};
