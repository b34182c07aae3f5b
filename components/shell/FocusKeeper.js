/** A phone's navigator gives the focus back by itself. */
export const FocusKeeper = () => null;
