const DISMISSAL_MS = 150;

// iOS drops a sheet or picker that is presented while another is being dismissed.
export const afterSheetCloses = (action) => setTimeout(action, DISMISSAL_MS);
