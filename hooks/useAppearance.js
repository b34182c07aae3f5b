import { createContext, use } from 'react';

export const AppearanceContext = createContext(null);

/** `{ colors, language }`. Every text reads it, and a context costs least to read. */
export const useAppearance = () => use(AppearanceContext);
