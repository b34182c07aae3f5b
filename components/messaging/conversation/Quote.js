import { View } from 'react-native';
import { Text, Touchable, UserText } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { excerptOf } from '@/domain/messaging';
import { createStyles, useColors } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** The start of the message that a reply answers. It has no text once deleted. */
export function Quote({ message, partner, ground, onPress, ...gestures }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const style = [styles.quote, { backgroundColor: useColors()[ground] }];

  if (!message.text) {
    return (
      <View style={style}>
        <Text variant="detail" color="muted">
          {t('chat.quoteGone')}
        </Text>
      </View>
    );
  }

  const Surface = onPress ? Touchable : View;
  const isTheirs = message.senderId === partner?.id;
  return (
    <Surface style={style} onPress={onPress} {...gestures}>
      <Text variant="label" color="brand" numberOfLines={1}>
        {isTheirs ? partner.displayName : t('chat.you')}
      </Text>
      <UserText variant="detail" color="muted" numberOfLines={2}>
        {excerptOf(message.text)}
      </UserText>
    </Surface>
  );
}

const useStyles = createStyles((colors) => ({
  quote: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderStartWidth: 3,
    borderStartColor: colors.brand,
  },
}));
