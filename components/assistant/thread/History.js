import { useRef, useState } from 'react';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { Button, EmptyState, ScrollScreen } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { ReportAnswerSheet } from './ReportAnswerSheet';
import { Answer, Question, Thinking } from './Turns';

/** A thread's messages, oldest first. `pending` is a question that awaits its answer. */
export function History({ messages, pending }) {
  const { t } = useTranslation();
  const scroller = useRef(null);
  const shown = useRef(null);
  const [reporting, setReporting] = useState(null);
  const { items } = messages.data;
  const latest = pending ? null : items.find(({ role }) => role === 'user');

  // Each new question goes to the top, so that a long answer is read from its start.
  function revealOnce(key, { nativeEvent }) {
    if (shown.current === key) return;
    scroller.current?.scrollTo({
      y: nativeEvent.layout.y - SPACE.md,
      animated: shown.current !== null,
    });
    shown.current = key;
  }

  return (
    <ScrollScreen as={KeyboardChatScrollView} ref={scroller}>
      {items.length === 0 && !pending && (
        <EmptyState
          icon="auto-awesome"
          title={t('hakeem.start.title')}
          message={t('hakeem.start.message')}
        />
      )}
      {messages.hasNextPage && (
        <Button
          variant="plain"
          compact
          label={t('hakeem.earlier')}
          loading={messages.isFetchingNextPage}
          onPress={() => messages.fetchNextPage()}
        />
      )}
      {[...items]
        .reverse()
        .map((message) =>
          message.role === 'user' ? (
            <Question
              key={message.id}
              text={message.text}
              onLayout={(event) =>
                message === latest && revealOnce(message.id, event)
              }
            />
          ) : (
            <Answer
              key={message.id}
              message={message}
              onReport={() => setReporting(message)}
            />
          )
        )}
      {pending && (
        <Question
          text={pending.text}
          onLayout={(event) => revealOnce(pending, event)}
        />
      )}
      {pending && <Thinking />}
      {reporting && (
        <ReportAnswerSheet
          message={reporting}
          onClose={() => setReporting(null)}
        />
      )}
    </ScrollScreen>
  );
}
