export const afterSheetCloses = (action) => action();
