import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { Sheet } from '@/components/Sheet';
import { sumBy } from '@/helpers/sumBy';

const MIN_FOUR_COLUMN_WIDTH = 375;

interface FilterOption<Id> {
  id: Id;
  name: string;
  picture: ReactElement;
  /** The number of strips that choosing this option would show. */
  stripCount: number;
}

interface Props<Id> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly FilterOption<Id>[];
  /** Null is the "All" option, which comes first. */
  selectedId: Id | null;
  onSelect: (id: Id | null) => void;
}

/** A choice of one picture among `options`. Choosing closes the sheet. */
export const FilterSheet = <Id extends string>({
  options,
  selectedId,
  onSelect,
  ...sheetProps
}: Props<Id>): ReactElement => {
  const { t } = useTranslation();
  const widthClass =
    useSafeAreaFrame().width < MIN_FOUR_COLUMN_WIDTH ? 'w-1/3' : 'w-1/4';
  const allOption: FilterOption<null> = {
    id: null,
    name: t('library.all'),
    picture: <Icon name="view-grid-outline" size={30} color="muted" />,
    stripCount: sumBy(options, (option) => option.stripCount),
  };

  return (
    <Sheet {...sheetProps}>
      <View
        role="radiogroup"
        aria-label={sheetProps.title}
        className="-m-1 flex-row flex-wrap"
      >
        {[allOption, ...options].map(({ id, name, picture, stripCount }) => {
          const isSelected = id === selectedId;
          const idleClass =
            stripCount > 0
              ? 'border-outline bg-control'
              : 'border-control bg-surface';
          const countText = t('common.stripCount', { count: stripCount });
          return (
            <View key={id} className={`p-1 ${widthClass}`}>
              <PressableScale
                role="radio"
                aria-checked={isSelected}
                aria-label={t('library.filterOption', { name, countText })}
                onPress={() => {
                  onSelect(id);
                  sheetProps.onClose();
                }}
                className={`grow items-center rounded-tile border-2 px-0.5 py-2 ${isSelected ? 'border-accent bg-accentSurface' : idleClass}`}
              >
                <View
                  className={`mb-1.5 h-12 justify-center ${stripCount > 0 ? 'opacity-100' : 'opacity-40'}`}
                >
                  {picture}
                </View>
                <AppText
                  size="xs"
                  weight="bold"
                  color={isSelected ? 'accent' : 'foreground'}
                  className="text-center"
                >
                  {name}
                </AppText>
                <AppText size="xs" color="muted" className="text-center">
                  {countText}
                </AppText>
              </PressableScale>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
};
