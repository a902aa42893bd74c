import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { useDateLocale } from '@/hooks/useDateLocale';
import { formatDate, formatRelativeDay } from '@/i18n/formatDate';
import type { StripSummary } from '@/models/stripSummary';

import { FavouriteButton } from './FavouriteButton';
import { MoreButton } from './MoreButton';

interface Props {
  summary: StripSummary;
}

export const ViewerHeader = ({ summary }: Props): ReactElement => {
  const { t } = useTranslation();
  const locale = useDateLocale();
  const date = new Date(summary.createdAt);
  return (
    <Header
      title={formatRelativeDay(date, locale, 'short')}
      subtitle={t('viewer.subtitle', {
        time: formatDate(date, 'time', locale),
        layout: t(`layouts.${summary.layoutId}`),
      })}
    >
      <FavouriteButton key={summary.id} summary={summary} />
      <MoreButton summary={summary} />
    </Header>
  );
};
