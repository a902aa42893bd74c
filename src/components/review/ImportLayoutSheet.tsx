import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoImport } from '@/actions/importPhotos';
import { getFittingLayoutIds } from '@/models/importRules';
import type { LayoutId } from '@/models/layout';
import { useSettingsStore } from '@/stores/settings.store';

import { AppText } from '../AppText';
import { ConfirmSheet } from '../ConfirmSheet';
import { Icon } from '../Icon';
import { LayoutDiagram } from '../LayoutDiagram';
import { PressableScale } from '../PressableScale';

interface Props {
  /** An import with too few photos for the chosen layout, or null while the sheet is closed. */
  photoImport: PhotoImport | null;
  onSelectLayout: (layoutId: LayoutId) => void;
  onPickAgain: () => void;
  onClose: () => void;
}

export const ImportLayoutSheet = ({
  photoImport,
  onSelectLayout,
  onPickAgain,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const chosenLayoutId = useSettingsStore((settings) => settings.lastLayoutId);
  const count = photoImport?.photos.length ?? 0;
  const failedNames = photoImport?.failedNames ?? [];

  return (
    <ConfirmSheet
      isOpen={photoImport !== null}
      title={
        count > 0 ? t('import.tooFewTitle', { count }) : t('import.noneTitle')
      }
      message={
        count > 0
          ? t('import.tooFewMessage', {
              layout: t(`layouts.${chosenLayoutId}`),
            })
          : t('import.noneMessage')
      }
      onClose={onClose}
      actions={[
        {
          label: t('import.pickAgain'),
          icon: 'image-plus',
          variant: count > 0 ? 'secondary' : 'primary',
          onPress: onPickAgain,
        },
        { label: t('common.cancel'), onPress: onClose },
      ]}
    >
      {failedNames.length > 0 && (
        <View className="mb-4 flex-row items-center gap-2.5 rounded-tile bg-danger/10 p-3">
          <Icon name="image-broken-variant" color="dangerText" />
          <AppText size="sm" color="dangerText" className="flex-1">
            {t('import.unreadable', { names: failedNames.join(', ') })}
          </AppText>
        </View>
      )}
      <View className="-mx-1 mb-3 flex-row flex-wrap">
        {getFittingLayoutIds(count).map((layoutId) => (
          <View key={layoutId} className="w-1/3 p-1">
            <PressableScale
              onPress={() => onSelectLayout(layoutId)}
              className="grow items-center gap-2 rounded-tile bg-control px-1 py-3"
            >
              <View className="h-14 justify-center">
                <LayoutDiagram
                  layoutId={layoutId}
                  maxWidth={56}
                  maxHeight={56}
                  frameColor="foreground"
                  cellColor="outline"
                />
              </View>
              <AppText size="xs" className="text-center">
                {t(`layouts.${layoutId}`)}
              </AppText>
            </PressableScale>
          </View>
        ))}
      </View>
    </ConfirmSheet>
  );
};
