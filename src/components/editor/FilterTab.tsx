import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { useFilterThumbnails } from '@/hooks/editor/useFilterThumbnails';
import type { CellSource } from '@/models/cellSource';
import { setDesign } from '@/models/editor/edit';
import { FILTER_IDS, type FilterId } from '@/models/filter';

import { Icon } from '../Icon';
import { OptionList } from './OptionList';
import { OptionTile } from './OptionTile';

interface Props {
  selectedFilterId: FilterId;
  /** The cut that the thumbnails show. */
  source: CellSource | null;
}

export const FilterTab = ({
  selectedFilterId,
  source,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const { uris, hasFailed } = useFilterThumbnails(source);

  return (
    <OptionList
      label={t('editor.tabs.filter')}
      initialScrollFraction={
        FILTER_IDS.indexOf(selectedFilterId) / FILTER_IDS.length
      }
    >
      {FILTER_IDS.map((filterId) => (
        <OptionTile
          key={filterId}
          label={t(`filters.${filterId}`)}
          isSelected={filterId === selectedFilterId}
          onPress={() => commitEdit(setDesign({ filterId }))}
        >
          {hasFailed && <Icon name="image-off-outline" color="subtle" />}
          {uris && (
            <Image
              source={uris[filterId]}
              accessibilityLabel=""
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </OptionTile>
      ))}
    </OptionList>
  );
};
