/** A phone leaves a screen only through the navigator, which asks by itself. */
export const holdPage = () => () => {};
