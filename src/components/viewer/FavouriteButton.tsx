import { type ReactElement, startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';

import { updateStrip } from '@/actions/updateStrip';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/hooks/useServices';
import type { StripSummary } from '@/models/stripSummary';
import { showToast } from '@/stores/toast.store';

interface Props {
  summary: StripSummary;
}

/** The heart changes at once, and changes back when the write fails. */
export const FavouriteButton = ({ summary }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const [isFavourite, setIsFavourite] = useOptimistic(summary.favourite);

  const toggleFavourite = (): void =>
    startTransition(async () => {
      setIsFavourite(!isFavourite);
      try {
        await updateStrip(services, summary.id, { favourite: !isFavourite });
      } catch {
        showToast('error', t('viewer.favouriteFailed'));
      }
    });

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t('viewer.favourite')}
      isChecked={isFavourite}
      activeColor="favourite"
      onPress={toggleFavourite}
    />
  );
};
