import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStripExportFile } from '@/actions/exportFiles';
import { useFileExport } from '@/components/export/useFileExport';
import { Panel } from '@/components/Panel';
import { ToolbarButton } from '@/components/ToolbarButton';
import type { StripSummary } from '@/models/stripSummary';

interface Props {
  /** The strips that the buttons act on. With none, they are disabled. */
  strips: readonly StripSummary[];
  /** Adds the GIF button. */
  onMakeGif?: () => void;
  onDelete: (stripIds: string[]) => void;
}

/** The bottom toolbar of the Viewer and of the Library's selection mode. */
export const StripToolbar = ({
  strips,
  onMakeGif,
  onDelete,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  const { shareFiles, saveFiles, exportSheets } = useFileExport();
  const isEmpty = strips.length === 0;
  const getStripIds = (): string[] => strips.map(({ id }) => id);

  return (
    <Panel>
      <View className="w-full max-w-content flex-row self-center px-2 pt-2">
        <ToolbarButton
          icon="share-variant-outline"
          label={t('common.share')}
          disabled={isEmpty}
          onPress={() => void shareFiles(strips.map(getStripExportFile))}
        />
        <ToolbarButton
          icon="tray-arrow-down"
          label={t('common.save')}
          disabled={isEmpty}
          onPress={() => void saveFiles(strips.map(getStripExportFile))}
        />
        {onMakeGif && (
          <ToolbarButton
            icon="file-gif-box"
            label={t('viewer.gif')}
            onPress={onMakeGif}
          />
        )}
        <ToolbarButton
          icon="printer-outline"
          label={t('library.print')}
          disabled={isEmpty}
          onPress={() =>
            router.navigate(`/print?ids=${getStripIds().join(',')}`)
          }
        />
        <ToolbarButton
          icon="trash-can-outline"
          label={t('common.delete')}
          color="dangerText"
          disabled={isEmpty}
          onPress={() => onDelete(getStripIds())}
        />
      </View>
      {exportSheets}
    </Panel>
  );
};
