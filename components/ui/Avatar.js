import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { absoluteUrl } from '@/lib/api/urls';
import { initialsOf } from '@/lib/initials';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

/** A photo over initials, or over `icon` when there is no name. `square` suits a logo. */
export function Avatar({
  name,
  url,
  initials = initialsOf(name ?? ''),
  icon = 'person',
  size = 44,
  square,
  online,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (square ? 4 : 2),
  };
  const fontSize = size * Math.min(0.38, 1.1 / initials.length);

  return (
    <Box style={shape}>
      <Box aria-hidden style={[styles.face, shape]}>
        {initials ? (
          <Text
            variant="heading"
            color="brand"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: size * 0.6 }}
          >
            {initials}
          </Text>
        ) : (
          <Icon name={icon} size={size * 0.55} color="brand" />
        )}
        {url ? (
          <Image
            source={absoluteUrl(url)}
            recyclingKey={url}
            accessibilityLabel=""
            contentFit={square ? 'contain' : 'cover'}
            style={[StyleSheet.absoluteFill, square && styles.logo]}
          />
        ) : null}
      </Box>
      {online && (
        <Box
          accessible
          role="img"
          aria-label={t('ui.online')}
          style={styles.dot}
        />
      )}
    </Box>
  );
}

const useStyles = createStyles((colors) => ({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderCurve: 'continuous',
    backgroundColor: colors.brandSoft,
  },
  logo: { backgroundColor: colors.surface },
  dot: {
    position: 'absolute',
    end: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.brand,
  },
}));
