import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text`, for a change that draws no alert. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibility(text);

/** The same for text that is drawn with `role="alert"`, which a phone does not speak. */
export const announceAlert = announce;
