import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { ScrollScreen } from '@/components/ScrollScreen';
import { FONT_LICENCES } from '@/models/fontLicences';

const PRIVACY_STATEMENTS = [
  { id: 'onDevice', icon: 'cellphone-lock' },
  { id: 'noTracking', icon: 'cloud-off-outline' },
  { id: 'permissions', icon: 'camera-outline' },
] as const;

export const AboutScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('settings.about')}>
      <Card title={t('about.privacy')}>
        {PRIVACY_STATEMENTS.map(({ id, icon }) => (
          <View key={id} className="flex-row gap-3 py-3">
            <View className="size-10 items-center justify-center rounded-full bg-accentSurface">
              <Icon name={icon} size={20} color="accent" />
            </View>
            <View className="flex-1 gap-0.5">
              <AppText weight="bold">{t(`about.${id}.title`)}</AppText>
              <AppText size="sm" color="muted">
                {t(`about.${id}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
      <Card title={t('about.fontLicences')}>
        {FONT_LICENCES.map(({ name, copyright, licence }) => (
          <Row
            key={name}
            label={name}
            description={`${copyright}\n${licence}`}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
};
