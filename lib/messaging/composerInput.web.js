const hasKeyboard = window.matchMedia('(pointer: fine)').matches;

/** For browsers without `field-sizing`. */
export const rowsFor = (text) => text.split('\n').length;

/** On a real keyboard Enter sends, and so types nothing, unless with Shift. */
export function claimSendKey(event) {
  const { key, shiftKey, isComposing } = event.nativeEvent;
  const isSendKey = hasKeyboard && key === 'Enter' && !shiftKey && !isComposing;
  if (isSendKey) event.preventDefault();
  return isSendKey;
}
