// A phone's input grows by itself, and its return key starts a new line.

export const rowsFor = () => undefined;

export const claimSendKey = () => false;
