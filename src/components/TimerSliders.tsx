import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/actions/updateSettings';
import { useServices } from '@/hooks/useServices';
import { INTERVAL_RANGE_SEC, LEAD_IN_RANGE_SEC } from '@/models/settings';
import { useSettingsStore } from '@/stores/settings.store';

import { SliderRow } from './SliderRow';

/** The lead-in and interval settings, for Settings and the Camera's timer sheet. */
export const TimerSliders = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const leadInSec = useSettingsStore((settings) => settings.leadInSec);
  const intervalSec = useSettingsStore((settings) => settings.intervalSec);
  return (
    <>
      <SliderRow
        icon="timer-sand"
        label={t('timer.leadIn')}
        value={leadInSec}
        valueText={t('common.seconds', { value: leadInSec })}
        {...LEAD_IN_RANGE_SEC}
        step={1}
        onChange={(value) => updateSettings(services, { leadInSec: value })}
      />
      <SliderRow
        icon="timer-outline"
        label={t('timer.interval')}
        value={intervalSec}
        valueText={t('common.seconds', { value: intervalSec })}
        {...INTERVAL_RANGE_SEC}
        step={1}
        onChange={(value) => updateSettings(services, { intervalSec: value })}
      />
    </>
  );
};
