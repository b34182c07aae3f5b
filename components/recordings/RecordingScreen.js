import { useLocalSearchParams } from 'expo-router';
import { Paywall } from '@/components/billing/Paywall';
import {
  Card,
  ListRow,
  QueryState,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  Text,
} from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { usePlayback, useRecording } from '@/hooks/recordings/useRecordings';
import { useTranslation } from '@/hooks/useTranslation';
import { titleOf } from '@/lib/catalog/names';
import { LecturePlayer } from './LecturePlayer';

export function RecordingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useRecording(id);

  return (
    <>
      {!query.data && <ScreenHeader title={t('recordings.one')} />}
      <QueryState query={query}>
        {(recording) =>
          recording.locked ? (
            <Locked {...recording} />
          ) : (
            <Unlocked recording={recording} />
          )
        }
      </QueryState>
    </>
  );
}

// Shown in the player's place, so a purchase leads straight to the video.
const Locked = ({ minTier }) => (
  <Paywall reason={`${minTier}Recording`} minTier={minTier} />
);

function Unlocked({ recording }) {
  const { t } = useTranslation();
  const playback = usePlayback(recording.id);
  if (playback.error?.code === 'tier_required')
    return <Locked {...recording} />;
  const course = { code: recording.courseCode, title: recording.courseTitle };

  return (
    <ScrollScreen>
      <ScreenHeader title={t('recordings.one')} />
      <Text role="heading" aria-level={2} variant="title">
        {recording.title}
      </Text>
      <QueryState
        query={playback}
        skeleton={<Skeleton height={200} radius={RADIUS.md} />}
      >
        {() => <LecturePlayer recording={recording} playback={playback} />}
      </QueryState>
      <Card flush>
        <ListRow
          icon="menu-book"
          title={course.title}
          subtitle={titleOf(course) && course.code}
          href={`/courses/${recording.courseId}`}
        />
        {recording.professorId && (
          <ListRow
            icon="person"
            title={recording.professorName}
            href={`/professors/${recording.professorId}`}
          />
        )}
      </Card>
    </ScrollScreen>
  );
}
