import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Size } from '@/helpers/rect';
import { scaleSize } from '@/helpers/scaleSize';
import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import type { CellSource } from '@/models/cellSource';
import { swapCells } from '@/models/editor/edit';
import { closeTool } from '@/stores/editor.store';
import { showToast } from '@/stores/toast.store';

import { AppText } from '../AppText';
import { CutThumbnail } from '../CutThumbnail';
import { PressableScale } from '../PressableScale';

/** The shorter edge of a thumbnail, in points. */
const THUMBNAIL_EDGE = 44;

interface Props {
  sources: readonly (CellSource | null)[];
  cell: Size;
  cellIndex: number;
}

export const SwapPicker = ({
  sources,
  cell,
  cellIndex,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const thumbnailSize = scaleSize(
    cell,
    THUMBNAIL_EDGE / Math.min(cell.width, cell.height),
  );

  const swapWithCell = (otherIndex: number): void => {
    commitEdit(swapCells(cellIndex, otherIndex));
    // The whole strip shows the result.
    closeTool();
    showToast(
      'success',
      t('editor.cut.swapped', { first: cellIndex + 1, second: otherIndex + 1 }),
    );
  };

  return (
    <View className="flex-row items-center pl-4">
      <AppText aria-hidden size="sm" className="min-w-[72px]">
        {t('editor.cut.swap')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="ml-4"
        contentContainerClassName="gap-1.5 pr-4"
      >
        {sources.map(
          (source, index) =>
            source &&
            index !== cellIndex && (
              <PressableScale
                key={index}
                aria-label={t('editor.cut.swapWith', { number: index + 1 })}
                onPress={() => swapWithCell(index)}
                className="py-1"
              >
                <CutThumbnail source={source} {...thumbnailSize} />
                <View className="absolute left-0.5 top-1.5 min-w-4 items-center rounded-full bg-black/70 px-1">
                  <AppText size="xs" weight="bold">
                    {index + 1}
                  </AppText>
                </View>
              </PressableScale>
            ),
        )}
      </ScrollView>
    </View>
  );
};
