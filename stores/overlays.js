import { create } from 'zustand';

/** What is drawn above the screens: a pending question, and the open sheets. */
export const useOverlays = create(() => ({ question: null, sheetIds: [] }));

/** Notes an open sheet. Returns the function that notes its closing. */
export function trackSheet(id) {
  useOverlays.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] }));
  return () =>
    useOverlays.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((other) => other !== id),
    }));
}
