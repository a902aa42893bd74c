import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';

interface Props {
  onRetry: () => void;
}

export const GifUnreadableState = ({ onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ErrorState
      illustration="image-broken-variant"
      title={t('gif.unreadableTitle')}
      message={t('gif.unreadableMessage')}
      onRetry={onRetry}
    />
  );
};
