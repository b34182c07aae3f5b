import { StyleSheet } from 'react-native';
import { SPACE, TARGET } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { claimSendKey, rowsFor } from '@/lib/messaging/composerInput';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { Row } from './Layout';

/** An input that grows with its text, and a send button. `label` is its placeholder. */
export function MessageInput({ label, canSend, onSend, ...input }) {
  const { t } = useTranslation();

  function sendOnEnter(event) {
    if (claimSendKey(event) && canSend) onSend();
  }

  return (
    <Row style={styles.row}>
      <InputBox
        multiline
        aria-label={label}
        placeholder={label}
        style={styles.box}
        inputStyle={styles.input}
        rows={rowsFor(input.value)}
        onKeyPress={sendOnEnter}
        {...input}
      />
      <IconButton
        filled
        icon="send"
        label={t('common.send')}
        disabled={!canSend}
        onPress={onSend}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  box: { flex: 1, minHeight: TARGET, borderRadius: TARGET / 2 },
  input: { minHeight: 40, maxHeight: 136, paddingVertical: SPACE.sm },
});
