export const textFlow = (direction, side) => ({
  dir: direction,
  style: { textAlign: side === 'rtl' ? 'right' : 'left' },
});

export const viewFlow = (direction) => ({ dir: direction });
