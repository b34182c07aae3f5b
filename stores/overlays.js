import { create } from 'zustand';

/** What is drawn above the screens: a pending question, the open sheets, and the front screen's footer. */
export const useOverlays = create(() => ({
  question: null,
  sheetIds: [],
  footer: null,
}));

/** Notes an open sheet. Returns the function that notes its closing. */
export function trackSheet(id) {
  useOverlays.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] }));
  return () =>
    useOverlays.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((other) => other !== id),
    }));
}

/** Notes the front screen's footer. Returns the function that notes its leaving. */
export function trackFooter(height) {
  const footer = { height };
  useOverlays.setState({ footer });
  return () => {
    if (useOverlays.getState().footer === footer)
      useOverlays.setState({ footer: null });
  };
}

/** Its height includes the home bar's inset, and is 0 without one. */
export const useFooterHeight = () =>
  useOverlays(({ footer }) => footer?.height ?? 0);
