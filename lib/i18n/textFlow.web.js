import { StyleSheet } from 'react-native';

const ALIGNED = StyleSheet.create({
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
});

export const textFlow = (direction, side) => ({
  dir: direction,
  style: ALIGNED[side],
});

export const viewFlow = (direction) => ({ dir: direction });
