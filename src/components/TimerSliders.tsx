import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/actions/updateSettings';
import { useServices } from '@/hooks/useServices';
import { INTERVAL_RANGE_SEC, LEAD_IN_RANGE_SEC } from '@/models/settings';
import { useSettingsStore } from '@/stores/settings.store';

import { SliderRow } from './SliderRow';

const SLIDERS = {
  leadInSec: {
    icon: 'timer-sand',
    labelKey: 'timer.leadIn',
    range: LEAD_IN_RANGE_SEC,
  },
  intervalSec: {
    icon: 'timer-outline',
    labelKey: 'timer.interval',
    range: INTERVAL_RANGE_SEC,
  },
} as const;

interface Props {
  settingName: keyof typeof SLIDERS;
}

const TimerSlider = ({ settingName }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const value = useSettingsStore((settings) => settings[settingName]);
  const { icon, labelKey, range } = SLIDERS[settingName];
  return (
    <SliderRow
      icon={icon}
      label={t(labelKey)}
      value={value}
      valueText={t('common.seconds', { value })}
      {...range}
      step={1}
      onChange={(durationSec) =>
        updateSettings(services, { [settingName]: durationSec })
      }
    />
  );
};

/** The lead-in and interval settings, for Settings and the Camera's timer sheet. */
export const TimerSliders = (): ReactElement => (
  <>
    <TimerSlider settingName="leadInSec" />
    <TimerSlider settingName="intervalSec" />
  </>
);
