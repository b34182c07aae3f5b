import { getLocales } from 'expo-localization';
import { STORAGE_KEYS } from '@/constants/storageKeys';
import { createSavedStore } from './savedStore';

export const THEMES = ['system', 'light', 'dark'];

/** Choices that belong to the device, and so outlive signing out. */
export const useSettings = createSavedStore(STORAGE_KEYS.settings, () => ({
  language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
  theme: 'system',
}));

export const setLanguage = (language) => useSettings.setState({ language });
export const setTheme = (theme) => useSettings.setState({ theme });
