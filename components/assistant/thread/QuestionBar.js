import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  FieldFrame,
  Footer,
  IconButton,
  InputBox,
  Notice,
  Row,
} from '@/components/ui';
import { SPACE, TARGET } from '@/constants/layout';
import { questionSchema } from '@/domain/assistant';
import { validate } from '@/domain/validation';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useLanguage } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { errorMessage, fieldMessage } from '@/lib/i18n/errors';
import { claimSendKey, growingInput } from '@/lib/messaging/composerInput';
import { setQuestionDraft, useQuestionDrafts } from '@/stores/questionDrafts';
import { AllowanceText } from '../AllowanceText';

/** The draft is hidden while it is being answered, and is back if that fails. */
export function QuestionBar({ draftId, isAsking, failure, onAsk }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isSetUp = useMeta().assistant !== false;
  const draft = useQuestionDrafts(({ drafts }) => drafts[draftId] ?? '');
  const { data, fields } = validate(questionSchema, { text: draft });
  const problem = draft.trim() && fields?.text;
  const isOnline = useOnline();
  const canSend = Boolean(data) && isOnline && !isAsking;
  const send = () => canSend && onAsk(data.text);
  const shown = isAsking ? '' : draft;
  const { inputStyle, rows } = growingInput(shown);

  return (
    <Footer>
      {!isSetUp && <Notice tone="warning" message={t('hakeem.notSetUp')} />}
      {failure && failure.status !== 402 && (
        <Notice
          tone="danger"
          message={errorMessage(failure)}
          action={
            data &&
            failure.isTemporary && {
              label: t('common.retry'),
              needsNetwork: true,
              onPress: send,
            }
          }
        />
      )}
      <FieldFrame error={problem ? fieldMessage(problem, language) : undefined}>
        <Row style={styles.bar}>
          <Column grow>
            <InputBox
              multiline
              aria-label={t('hakeem.question')}
              placeholder={t('hakeem.question')}
              value={shown}
              readOnly={isAsking}
              invalid={Boolean(problem)}
              onChange={(text) => setQuestionDraft(draftId, text)}
              style={styles.box}
              inputStyle={[styles.input, inputStyle]}
              rows={rows}
              onKeyPress={(event) => claimSendKey(event) && send()}
            />
          </Column>
          <IconButton
            filled
            icon="send"
            label={t('common.send')}
            disabled={!canSend}
            onPress={send}
          />
        </Row>
      </FieldFrame>
      <AllowanceText center />
    </Footer>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  box: { minHeight: TARGET, borderRadius: TARGET / 2 },
  input: { minHeight: 40, maxHeight: 136, paddingVertical: SPACE.sm },
});
