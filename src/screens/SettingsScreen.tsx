import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updateSettings } from '@/actions/updateSettings';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { PhotoSettingsCard } from '@/components/settings/PhotoSettingsCard';
import { SwitchRow } from '@/components/SwitchRow';
import { TimerSliders } from '@/components/TimerSliders';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { useServices } from '@/hooks/useServices';
import { LANGUAGE_NAMES } from '@/models/language';
import { useSettingsStore } from '@/stores/settings.store';

const LINKS = [
  { href: '/tips', icon: 'lightbulb-outline', labelKey: 'common.tips' },
  {
    href: '/storage',
    icon: 'chart-box-outline',
    labelKey: 'settings.storageAndStats',
  },
  {
    href: '/backup',
    icon: 'backup-restore',
    labelKey: 'settings.backupAndRestore',
  },
  { href: '/about', icon: 'shield-check-outline', labelKey: 'settings.about' },
] as const;

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const isSoundOn = useSettingsStore((settings) => settings.sound);
  const isVibrationOn = useSettingsStore((settings) => settings.vibration);
  const language = useAppLanguage();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <ScrollScreen title={t('common.settings')}>
      <Card title={t('timer.title')}>
        <TimerSliders />
      </Card>
      <Card title={t('settings.soundAndFeel')}>
        <SwitchRow
          icon="volume-high"
          label={t('settings.sounds')}
          value={isSoundOn}
          onChange={(sound) => updateSettings(services, { sound })}
        />
        <SwitchRow
          icon="vibrate"
          label={t('settings.vibration')}
          value={isVibrationOn}
          onChange={(vibration) => updateSettings(services, { vibration })}
        />
      </Card>
      <PhotoSettingsCard />
      <Card title={t('settings.app')}>
        <LinkRow
          icon="translate"
          label={t('settings.language')}
          valueText={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        {LINKS.map(({ href, icon, labelKey }) => (
          <LinkRow
            key={href}
            icon={icon}
            label={t(labelKey)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Card>
      <View className="items-center gap-1 px-6">
        <AppText weight="extrabold">{t('common.appName')}</AppText>
        <AppText size="xs" color="muted">
          {t('settings.version', { version: services.system.appVersion })}
        </AppText>
        <AppText size="xs" color="muted" className="text-center">
          {t('settings.footer')}
        </AppText>
      </View>
      <LanguageSheet
        isOpen={isLanguageSheetOpen}
        language={language}
        onSelect={(selectedLanguage) => {
          setIsLanguageSheetOpen(false);
          void updateSettings(services, { language: selectedLanguage });
        }}
        onClose={() => setIsLanguageSheetOpen(false)}
      />
    </ScrollScreen>
  );
};
