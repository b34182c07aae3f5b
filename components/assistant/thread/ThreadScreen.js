import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CoursePicker } from '@/components/catalog/CoursePicker';
import {
  Chip,
  ChipRow,
  Column,
  QueryState,
  ScreenHeader,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useMe } from '@/hooks/accounts/useMe';
import { useQuestion } from '@/hooks/assistant/useQuestion';
import {
  useTagThread,
  useThread,
  useThreadMessages,
} from '@/hooks/assistant/useThreads';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { announce } from '@/lib/feedback/announce';
import { NEW_THREAD } from '@/stores/questionDrafts';
import { History } from './History';
import { QuestionBar } from './QuestionBar';

/** `/threads/new` becomes a thread with its first answer. */
export function ThreadScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = useLocalSearchParams();
  const isFocused = useIsFocused();
  const [startedId, setStartedId] = useState();
  const threadId = id === NEW_THREAD ? startedId : id;
  const me = useMe();
  const isOnline = useOnline();
  const thread = useThread(threadId).data;
  const messages = useThreadMessages(threadId);
  const tag = useTagThread();
  const [firstCourseId, setFirstCourseId] = useState(null);
  const { ask, pending, failure } = useQuestion(threadId, (answer) => {
    announce(t('hakeem.answered'));
    setStartedId(answer.threadId);
  });
  const courseId = thread
    ? thread.courseId
    : (pending?.courseId ?? firstCourseId);
  const isAsking = Boolean(pending);
  const exists = messages.error?.status !== 404;

  // Under another page, a browser's Back button would restore the old URL.
  useEffect(() => {
    if (isFocused && threadId && threadId !== id)
      navigation.setParams({ id: threadId });
  }, [isFocused, threadId, id, navigation]);

  return (
    <>
      <ScreenHeader title={t('tabs.hakeem')} />
      {exists && (
        <ChipRow style={styles.chips}>
          <CoursePicker
            chip
            value={courseId}
            onChange={(chosen) =>
              threadId
                ? tag.mutate({ id: threadId, courseId: chosen })
                : setFirstCourseId(chosen)
            }
            universityId={me.universityId}
            preferred={me.courses}
            clearLabel={t('hakeem.noCourse')}
            canAdd={false}
            disabled={!isOnline || isAsking}
          />
          <Chip
            icon="event"
            label={t('plans.make')}
            href={courseId ? `/plans/new?courseId=${courseId}` : '/plans/new'}
          />
        </ChipRow>
      )}
      <Column grow>
        <QueryState query={messages}>
          {() => <History messages={messages} pending={pending} />}
        </QueryState>
      </Column>
      {exists && (
        <QuestionBar
          draftId={threadId ?? NEW_THREAD}
          isAsking={isAsking}
          failure={failure}
          onAsk={(text) => ask({ courseId, text })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: SPACE.xs } });
