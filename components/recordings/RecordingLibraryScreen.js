import {
  IconButton,
  ListRow,
  PagedList,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { toClockTime } from '@/domain/recordings';
import {
  useAllRecordings,
  useDeleteRecording,
} from '@/hooks/recordings/useRecordings';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { confirm } from '@/lib/feedback/confirm';

export function RecordingLibraryScreen() {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const localName = useLocalName();
  const recordings = useAllRecordings();
  const remove = useDeleteRecording();
  const add = {
    label: t('recordings.admin.add'),
    href: '/admin/recordings/new',
  };

  async function askToDelete({ id, title }) {
    const agreed = await confirm({
      title: t('recordings.admin.deleteQuestion', { title }),
      message: t('recordings.admin.deleteWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.mutate(id);
  }

  return (
    <>
      <ScreenHeader
        title={t('recordings.title')}
        actions={<IconButton icon="add" {...add} />}
      />
      <PagedList
        query={recordings}
        empty={{
          icon: 'video-library',
          title: t('recordings.admin.none'),
          action: add,
        }}
        renderItem={(recording) => (
          <ListRow
            href={`/courses/${recording.courseId}`}
            title={recording.title}
            subtitle={detailLine(
              recording.courseCode,
              toClockTime(recording.durationSec),
              t(`billing.tiers.${recording.minTier}`)
            )}
            actions={
              <IconButton
                icon="delete"
                color="muted"
                label={t('recordings.admin.delete', { title: recording.title })}
                needsNetwork
                onPress={() => askToDelete(recording)}
              />
            }
          >
            <Text variant="detail" color="muted" numberOfLines={1}>
              {localName(recording.universityName, recording.universityNameAr)}
            </Text>
          </ListRow>
        )}
      />
    </>
  );
}
