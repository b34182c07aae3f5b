// A phone's input grows by itself, and its return key starts a new line.

export const growingInput = () => ({});

export const claimSendKey = () => false;
