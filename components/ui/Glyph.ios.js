import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import { SymbolView } from 'expo-symbols';
import { SF_SYMBOLS } from '@/constants/symbols';

// A Material glyph has a margin inside its box, and an SF Symbol has none.
const SYMBOL_SCALE = 0.86;

export function Glyph({ name, size, color }) {
  const symbol = SF_SYMBOLS[name];
  if (!symbol) return <MaterialIcons name={name} size={size} color={color} />;
  return (
    <SymbolView name={symbol} size={size * SYMBOL_SCALE} tintColor={color} />
  );
}
