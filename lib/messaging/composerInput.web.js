const hasKeyboard = window.matchMedia('(pointer: fine)').matches;

export const growingInput = (text) => ({
  inputStyle: { fieldSizing: 'content' },
  // For browsers without `field-sizing`.
  rows: text.split('\n').length,
});

/** On a real keyboard Enter sends, and so types nothing, unless with Shift. */
export function claimSendKey(event) {
  const { key, shiftKey, isComposing } = event.nativeEvent;
  const isSendKey = hasKeyboard && key === 'Enter' && !shiftKey && !isComposing;
  if (isSendKey) event.preventDefault();
  return isSendKey;
}
