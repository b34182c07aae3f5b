import {
  Button,
  Card,
  Column,
  QueryState,
  SectionTitle,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useCourseRecordings } from '@/hooks/recordings/useRecordings';
import { useTranslation } from '@/hooks/useTranslation';
import { RecordingRow } from './RecordingRow';

export function CourseRecordings({ courseId }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const recordings = useCourseRecordings(courseId);
  const add = {
    label: t('recordings.admin.addShort'),
    href: `/admin/recordings/new?courseId=${courseId}`,
  };

  return (
    <Column gap="md">
      <SectionTitle
        title={t('recordings.title')}
        action={role === 'admin' ? add : undefined}
      />
      <QueryState query={recordings} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t('recordings.none')}</Text>
          ) : (
            <Card flush>
              {items.map((recording) => (
                <RecordingRow key={recording.id} recording={recording} />
              ))}
            </Card>
          )
        }
      </QueryState>
      {recordings.hasNextPage && (
        <Button
          variant="plain"
          label={t('common.more')}
          loading={recordings.isFetchingNextPage}
          onPress={() => recordings.fetchNextPage()}
        />
      )}
    </Column>
  );
}
