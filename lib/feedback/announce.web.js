// React Native's own call does nothing in a browser. Older browsers lack this one.
export const announce = (text) => document.ariaNotify?.(text);
