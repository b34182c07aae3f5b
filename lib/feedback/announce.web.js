// React Native's own call does nothing in a browser. Older browsers lack this one.
export const announce = (text) => document.ariaNotify?.(text);

// A browser speaks `role="alert"` by itself, so this would say it twice.
export const announceAlert = () => {};
