import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Notice, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useBlock } from '@/hooks/connections/useBlock';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { Composer } from './Composer';

function Content({ conversation, ...composer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { block, unblock } = useBlock();
  const { partner, blocked, isRequest } = conversation;

  if (!partner) return <Notice message={t('chat.accountDeleted')} />;
  if (blocked) {
    return (
      <Notice
        icon="block"
        message={t('chat.youBlocked', { name: partner.displayName })}
        action={{
          label: t('chat.unblock'),
          needsNetwork: true,
          onPress: () => unblock(partner),
        }}
      />
    );
  }
  return (
    <>
      {isRequest && (
        <Row style={styles.request}>
          <Text variant="detail" color="muted" style={styles.fill}>
            {t('chat.requestExplained')}
          </Text>
          <Button
            compact
            needsNetwork
            variant="danger"
            label={t('chat.block')}
            onPress={() => block(partner)}
          />
        </Row>
      )}
      <Composer conversation={conversation} {...composer} />
    </>
  );
}

/** The composer, or the reason that there is none. */
export function ConversationFoot(props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACE.sm }]}>
      <Content {...props} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  request: { paddingStart: SPACE.xs },
  fill: { flex: 1 },
}));
