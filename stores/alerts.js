import { createAccountStore } from './accountStore';

/** The system's last answer. Saved, so that Messages draws its notice with the first rows. */
export const useAlertPermission = createAccountStore('alertPermission', () => ({
  isDenied: false,
}));
