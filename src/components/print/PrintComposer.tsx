import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createPrintFiles } from '@/actions/print/createPrintFiles';
import { UnreadableStripError } from '@/actions/print/loadPrintTiles';
import { RenderedExportButtons } from '@/components/export/RenderedExportButtons';
import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SplitLayout } from '@/components/SplitLayout';
import { SwitchRow } from '@/components/SwitchRow';
import type { PrintJob } from '@/hooks/print/usePrintJob';
import { useServices } from '@/hooks/useServices';
import { TILE_COUNTS } from '@/models/printSheet';

import { PickedStripList } from './PickedStripList';
import { SheetPager } from './SheetPager';

interface Props {
  /** Has one or more strips. */
  job: PrintJob;
  onChooseStrips: () => void;
}

export const PrintComposer = ({ job, onChooseStrips }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const { sheets, tileCount, hasCutMarks } = job;

  const getErrorMessage = (error: unknown): string => {
    if (!(error instanceof UnreadableStripError)) return t('print.failed');
    const index = sheets.findIndex((ids) => ids.includes(error.stripId));
    return t('print.unreadableSheet', { position: index + 1 });
  };

  return (
    <SplitLayout
      header={<Header title={t('print.title')} />}
      picture={
        <SheetPager
          sheets={sheets}
          hasCutMarks={hasCutMarks}
          onRemoveStrip={job.removeStrip}
        />
      }
    >
      <ScrollView alwaysBounceVertical={false} indicatorStyle="white">
        <View className="px-4">
          <PickedStripList
            summaries={job.summaries}
            onRemoveStrip={job.removeStrip}
            onChooseStrips={onChooseStrips}
          />
          <Row icon="view-grid-outline" label={t('print.perSheet')}>
            <SegmentedControl
              label={t('print.perSheet')}
              options={TILE_COUNTS}
              getOptionLabel={String}
              value={tileCount}
              onChange={job.setTileCount}
              className="-ml-2"
            />
          </Row>
          <SwitchRow
            icon="content-cut"
            label={t('print.cutMarks')}
            value={hasCutMarks}
            disabled={tileCount === 1}
            onChange={job.setHasCutMarks}
          />
        </View>
      </ScrollView>
      <RenderedExportButtons
        saveLabel={t(sheets.length > 1 ? 'print.saveAll' : 'print.saveOne')}
        progressTitle={t('print.rendering')}
        stepCount={sheets.length * tileCount}
        createFiles={(options) =>
          createPrintFiles(services, { sheets, hasCutMarks }, options)
        }
        getErrorMessage={getErrorMessage}
      />
    </SplitLayout>
  );
};
