import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { closeTool } from '@/stores/editor.store';

import { AppText } from '../AppText';
import { Chip } from '../Chip';

interface Props {
  title: string;
  children: ReactNode;
}

/** A tool's controls, under its title and the Done button that returns to the tabs. */
export const ToolFrame = ({ title, children }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-3 px-4 pb-1 pt-2">
        <AppText
          role="heading"
          aria-live="polite"
          weight="bold"
          className="flex-1"
        >
          {title}
        </AppText>
        <Chip
          isSelected
          icon="check"
          label={t('common.done')}
          onPress={closeTool}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center gap-2 pb-2"
      >
        {children}
      </ScrollView>
    </>
  );
};
