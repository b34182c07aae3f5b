import { ActivityIndicator, View } from 'react-native';
import {
  Badge,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  UserText,
} from '@/components/ui';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { createStyles, useColors } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Markdown } from '../markdown/Markdown';

export function Question({ text, onLayout }) {
  const styles = useStyles();
  return (
    <View style={styles.question} onLayout={onLayout}>
      <UserText selectable>{text}</UserText>
    </View>
  );
}

export function Answer({ message, onReport }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column gap="none">
      <Row between style={styles.byline}>
        <Row gap="xs">
          <Icon name="auto-awesome" size={18} color="brand" />
          <Text variant="label" color="brand">
            {t('tabs.hakeem')}
          </Text>
        </Row>
        {message.reported ? (
          <Badge icon="flag" label={t('hakeem.report.reported')} />
        ) : (
          <IconButton
            icon="outlined-flag"
            color="muted"
            label={t('hakeem.report.title')}
            needsNetwork
            onPress={onReport}
          />
        )}
      </Row>
      <Markdown text={message.text} />
    </Column>
  );
}

export function Thinking() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row aria-live="polite">
      <ActivityIndicator aria-hidden color={colors.brand} />
      <Text color="muted">{t('hakeem.thinking')}</Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.brandSoft,
  },
  byline: { minHeight: TARGET },
}));
