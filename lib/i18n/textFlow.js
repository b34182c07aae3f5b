/**
 * Props for text that reads in `direction` and lines up with the start of
 * `side`. On phones `left` means the start of the node's layout direction.
 */
export const textFlow = (direction, side) => ({
  style: { writingDirection: direction, direction: side, textAlign: 'left' },
});

/** Props for a view that lays its children out in `direction`. */
export const viewFlow = (direction) => ({ style: { direction } });
