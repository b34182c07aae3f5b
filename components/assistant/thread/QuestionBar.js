import { FieldFrame, Footer, MessageInput, Notice } from '@/components/ui';
import { questionSchema } from '@/domain/assistant';
import { validate } from '@/domain/validation';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useLanguage } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { errorMessage, fieldMessage } from '@/lib/i18n/errors';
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
        <MessageInput
          label={t('hakeem.question')}
          value={isAsking ? '' : draft}
          onChange={(text) => setQuestionDraft(draftId, text)}
          readOnly={isAsking}
          invalid={Boolean(problem)}
          canSend={canSend}
          onSend={send}
        />
      </FieldFrame>
      {isSetUp && <AllowanceText center />}
    </Footer>
  );
}
