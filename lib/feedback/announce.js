import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text`, for a change that draws no alert. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibility(text);
