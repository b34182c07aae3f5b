import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Avatar,
  IconButton,
  ScreenHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { COLUMN_WIDTH, SPACE, TARGET } from '@/constants/layout';
import { usePresence } from '@/hooks/messaging/usePresence';
import { useFormat } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { serverNow } from '@/lib/api/clock';
import { goBack } from '@/lib/navigation/goBack';
import { useChatState } from '@/stores/chat';
import { ConversationMenu } from '../ConversationMenu';

const ROOM_FOR_BUTTONS = 3 * TARGET;

/** The line under the partner's name, if any. It `isLively` while they are here. */
function useStatus({ id, partner }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasNetwork = useOnline();
  const { online, seenAt } = usePresence(partner?.id);
  const isTyping = useChatState(({ typing }) => id in typing);
  const isConnected = useChatState((state) => state.isConnected);

  if (hasNetwork && !isConnected) return { text: t('chat.connecting') };
  if (isConnected && (isTyping || online))
    return {
      text: t(isTyping ? 'chat.typing' : 'chat.online'),
      isLively: true,
    };
  if (!seenAt) return null;
  const when = format.dayTime(seenAt, serverNow(), { midSentence: true });
  return { text: t('chat.lastSeen', { when }) };
}

function PartnerTitle({ conversation, name }) {
  const { partner, blocked } = conversation;
  const { width } = useWindowDimensions();
  const status = useStatus(conversation);
  const hasProfile = partner && !blocked;
  const Surface = hasProfile ? Touchable : View;

  return (
    <Surface
      href={hasProfile ? `/people/${partner.id}` : undefined}
      style={[
        styles.title,
        { width: Math.min(width, COLUMN_WIDTH) - ROOM_FOR_BUTTONS },
      ]}
    >
      <Avatar name={partner?.displayName} url={partner?.avatarUrl} size={38} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
        {status && (
          <Text
            variant="caption"
            color={status.isLively ? 'brand' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {status.text}
          </Text>
        )}
      </View>
    </Surface>
  );
}

export function ConversationHeader({ conversation }) {
  const { t } = useTranslation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const name = conversation.partner?.displayName ?? t('people.deleted');

  function openMenu() {
    Keyboard.dismiss();
    setMenuOpen(true);
  }

  return (
    <>
      <ScreenHeader
        title={name}
        headerShadowVisible
        headerTitle={() => (
          <PartnerTitle conversation={conversation} name={name} />
        )}
        actions={
          <IconButton
            icon="more-vert"
            label={t('chat.options')}
            onPress={openMenu}
          />
        }
      />
      <ConversationMenu
        conversation={conversation}
        open={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        onDeleted={() => goBack('/messages')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  texts: { flex: 1 },
});
