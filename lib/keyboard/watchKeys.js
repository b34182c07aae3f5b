/** A phone's system moves the focus of an attached keyboard by itself. */
export const watchKeys = () => () => {};
