import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { registerOpenSheet } from '@/stores/sheet.store';

import {
  SHEET_ANIMATION_MS,
  type SheetProps,
  SheetSurface,
} from './SheetSurface';

/**
 * A bottom sheet, as tall as its content, that scrolls when the screen is shorter.
 * It renders through a portal, so a text field inside it must keep its state in a child component.
 */
export const Sheet = (props: SheetProps): ReactElement | null => {
  const isOpen = useIsFocused() && props.isOpen;
  const sheetId = useId();
  const [wasOpen, setWasOpen] = useState(false);
  const [isMounted, setIsMounted] = useState(false);
  const [openCount, setOpenCount] = useState(0);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }

  useAndroidBack(isOpen, () => props.onClose?.());

  useEffect(() => {
    if (!isOpen) return undefined;
    // A tap on a button leaves a field focused, and its keyboard would cover the sheet.
    Keyboard.dismiss();
    return registerOpenSheet();
  }, [isOpen]);

  // A timer unmounts it, because the library ignores `close()` until it has measured the content.
  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      {/* The portal host renders all sheets as siblings, and each opening is a new surface. */}
      <SheetSurface
        key={`${sheetId}-${openCount}`}
        {...props}
        isOpen={isOpen}
      />
    </Portal>
  );
};
