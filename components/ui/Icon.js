import { StyleSheet } from 'react-native';
import { useDirection } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { Glyph } from './Glyph';
import { Box } from './primitives';

const DIRECTIONAL =
  /^(chevron-|arrow-(back|forward)|send|reply|undo|log(in|out)|open-in-new)/;

/** A decorative icon by its Material name. Those that point are mirrored in Arabic. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL.test(name);

  return (
    <Box
      aria-hidden
      style={[
        styles.box,
        { width: size, height: size },
        isMirrored && styles.mirrored,
        style,
      ]}
    >
      <Glyph name={name} size={size} color={colors[color]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
