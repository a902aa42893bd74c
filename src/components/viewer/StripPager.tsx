import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { useElementSize } from '@/hooks/useElementSize';
import type { StripSummary } from '@/models/stripSummary';

import { ViewerPage } from './ViewerPage';

/** The current page and one neighbour on each side. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

/** In points. The vertical margin leaves room for the printer's slot. */
const PAGE_MARGIN = { horizontal: 24, vertical: 18 };

interface Props {
  pages: StripSummary[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** This strip slides out of the printer, once. */
  savedStripId: string | null;
}

/** Full-size strips with swipe, pinch and double-tap zoom. */
export const StripPager = ({
  pages,
  pageIndex,
  onPageChange,
  savedStripId,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [size, handleLayout] = useElementSize();
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(pageIndex);
  const isMotionReduced = useReducedMotion();
  const [printingStripId, setPrintingStripId] = useState(
    isMotionReduced ? null : savedStripId,
  );
  // A worklet of the gallery captures `data`, which copies all of it to the UI thread.
  const pageKeys = useMemo(
    () => pages.map(({ id, filePath }) => `${id}/${filePath}`),
    [pages],
  );

  // Setting the index that a swipe has just reported would interrupt the next swipe.
  useEffect(() => {
    if (galleryIndexRef.current !== pageIndex)
      galleryRef.current?.setIndex(pageIndex);
  }, [pageIndex]);

  const handleIndexChange = (index: number): void => {
    galleryIndexRef.current = index;
    onPageChange(index);
  };

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {size && (
        <Gallery
          // The gallery keeps its zoom and page offsets when a page is removed.
          key={pages.length}
          ref={galleryRef}
          data={pageKeys}
          keyExtractor={(pageKey) => pageKey}
          initialIndex={pageIndex}
          windowSize={MOUNTED_PAGE_COUNT}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
          renderItem={(_pageKey, index) => (
            <ViewerPage
              summary={pages[index]!}
              maxSize={{
                width: Math.max(size.width - 2 * PAGE_MARGIN.horizontal, 1),
                height: Math.max(size.height - 2 * PAGE_MARGIN.vertical, 1),
              }}
              label={t('viewer.position', {
                position: index + 1,
                totalCount: pages.length,
              })}
              isCurrent={index === pageIndex}
              isPrinting={pages[index]!.id === printingStripId}
              onPrinted={() => setPrintingStripId(null)}
            />
          )}
        />
      )}
    </View>
  );
};
