import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { colors, radii } from '@/theme/tokens';

import { AppText } from './AppText';

export const SHEET_ANIMATION_MS = 220;

const MAX_SHEET_WIDTH = 600;
/** In points. It must exceed 0, because the library ignores a move to position 0 after a rotation. */
const TOP_GAP = 8;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };

export interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, a backdrop tap or Android's back button. Without it, only the caller closes the sheet. */
  onClose?: () => void;
  title: string;
  message?: string;
  children?: ReactNode;
}

const SheetHandle = (): ReactElement => (
  <View className="my-2.5 h-1 w-9 self-center rounded-full bg-outline" />
);

/** Replaces the handle on a sheet that cannot be dragged away. */
const SheetTopSpacer = (): ReactElement => <View className="h-5" />;

const SheetBackground = (): ReactElement => (
  <View
    style={[
      StyleSheet.absoluteFill,
      { backgroundColor: colors.surface },
      { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
    ]}
  />
);

// A closing sheet keeps its last content, although its caller's state has already changed.
const SheetContent = memo(
  function SheetContent({ title, message, children }: SheetProps) {
    return (
      <>
        <View className="gap-1.5 px-1 pb-4 pt-1">
          <AppText role="heading" size="lg" weight="extrabold">
            {title}
          </AppText>
          {message !== undefined && <AppText color="muted">{message}</AppText>}
        </View>
        {children}
      </>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

/** The visible part of `Sheet`. It slides in when mounted, and out when `isOpen` turns false. */
export const SheetSurface = (props: SheetProps): ReactElement => {
  const { isOpen, onClose, title } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const sheetRef = useRef<BottomSheet>(null);
  const isDismissible = onClose !== undefined;

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isDismissible}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
      />
    ),
    [isDismissible, t],
  );

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      // A View does not pass `aria-modal` on to iOS.
      accessibilityViewIsModal={isOpen}
      aria-label={title}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        { pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <BottomSheet
        // After a rotation the library can keep a stale content height, which clips the content.
        key={frame.width}
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={isDismissible}
        // Horizontal drags belong to the sliders and pickers inside the sheet.
        activeOffsetY={[-12, 12]}
        failOffsetX={[-8, 8]}
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        maxDynamicContentSize={frame.height - insets.top - TOP_GAP}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={isDismissible ? SheetHandle : SheetTopSpacer}
        onClose={isOpen ? onClose : undefined}
        style={{
          marginHorizontal: Math.max(0, (frame.width - MAX_SHEET_WIDTH) / 2),
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="px-4" style={{ paddingBottom: insets.bottom + 16 }}>
            <SheetContent {...props} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};
