import { create } from 'zustand';

/** While a sheet is open, the root layout hides the screens behind it from screen readers. */
export const useSheetStore = create(() => ({ openSheetCount: 0 }));

const addOpenSheetCount = (delta: number): void =>
  useSheetStore.setState(({ openSheetCount }) => ({
    openSheetCount: openSheetCount + delta,
  }));

/** Returns the function that unregisters the sheet. */
export const registerOpenSheet = (): (() => void) => {
  addOpenSheetCount(1);
  return () => addOpenSheetCount(-1);
};
