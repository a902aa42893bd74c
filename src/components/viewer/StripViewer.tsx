import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useViewerPages } from '@/hooks/viewer/useViewerPages';

import { PageButtons } from './PageButtons';
import { StripPager } from './StripPager';
import { ViewerControls } from './ViewerControls';
import { ViewerHeader } from './ViewerHeader';

/** In points. In landscape, the header and controls form a column beside the full-height strip. */
const SIDE_COLUMN_WIDTH = 344;

interface Props {
  /** The library must hold this strip when the component mounts. */
  initialStripId: string;
  isJustSaved: boolean;
}

export const StripViewer = ({
  initialStripId,
  isJustSaved,
}: Props): ReactElement | null => {
  const goBack = useEffectEvent(useGoBack());
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const { pages, pageIndex, setPageIndex } = useViewerPages(initialStripId);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const summary = pages.at(pageIndex);
  const isEmpty = summary === undefined;

  useEffect(() => {
    if (isEmpty) goBack();
  }, [isEmpty]);

  if (isEmpty) return null;
  const columnStyle = {
    width: isLandscape ? SIDE_COLUMN_WIDTH : '100%',
  } as const;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The editor's panel pads the home bar, which the keyboard covers.
      keyboardVerticalOffset={Math.min(8 - insets.bottom, 0)}
      style={{ flex: 1 }}
    >
      <View className="flex-1">
        {!(isLandscape && isEditingNote) && (
          <View style={columnStyle}>
            <ViewerHeader summary={summary} />
          </View>
        )}
        <View
          className={isLandscape ? 'absolute inset-y-0 right-0' : 'flex-1'}
          style={isLandscape && { left: SIDE_COLUMN_WIDTH }}
        >
          <StripPager
            pages={pages}
            pageIndex={pageIndex}
            onPageChange={setPageIndex}
            savedStripId={isJustSaved ? initialStripId : null}
          />
        </View>
        <View className="mt-auto" style={columnStyle}>
          <ViewerControls
            summary={summary}
            isEditingNote={isEditingNote}
            onEditingNoteChange={setIsEditingNote}
            pageButtons={
              pages.length > 1 && (
                <PageButtons
                  pageIndex={pageIndex}
                  pageCount={pages.length}
                  onChange={setPageIndex}
                />
              )
            }
          />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};
