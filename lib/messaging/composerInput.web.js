const hasKeyboard = window.matchMedia('(pointer: fine)').matches;

/** The input grows with its text. On a real keyboard Enter sends, unless with Shift. */
export const composerInput = (text, send) => ({
  inputStyle: { fieldSizing: 'content' },
  // For browsers without `field-sizing`.
  rows: text.split('\n').length,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !hasKeyboard) return;
    event.preventDefault();
    send();
  },
});
