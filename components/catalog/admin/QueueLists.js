import { useState } from 'react';
import { Badge, ChipRow, PagedList } from '@/components/ui';
import {
  useDuplicates,
  useQueue,
  useRestricted,
} from '@/hooks/catalog/useCatalogAdmin';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlParam } from '@/hooks/useUrlParam';
import { UniversityPicker } from '../UniversityPicker';
import { DuplicateCard } from './DuplicateCard';
import { EntryRow } from './EntryRow';
import { QueueCard } from './QueueCard';

function useEmptyQueue(kind) {
  const { t } = useTranslation();
  return {
    icon: 'task-alt',
    title: t(`catalog.queue.${kind}.none`),
    message: t(`catalog.queue.${kind}.about`),
    action: { label: t('catalog.coverage.see'), href: '/admin/coverage' },
  };
}

export function StudentQueue({ kind }) {
  return (
    <PagedList
      cards
      query={useQueue(kind)}
      empty={useEmptyQueue(kind)}
      renderItem={(item) => <QueueCard key={item.id} item={item} />}
    />
  );
}

export function DuplicateQueue() {
  const { t } = useTranslation();
  const [universityId, setUniversityId] = useUrlParam('universityId');
  // Comparing all names again takes a moment, so a settled pair leaves at once.
  const [settled, setSettled] = useState([]);
  const pairs = useDuplicates(universityId);

  return (
    <PagedList
      cards
      query={pairs}
      items={pairs.data?.items.filter(({ id }) => !settled.includes(id))}
      header={
        <ChipRow>
          <UniversityPicker
            chip
            value={universityId}
            onChange={setUniversityId}
            clearLabel={t('pickers.allUniversities')}
          />
        </ChipRow>
      }
      empty={useEmptyQueue('duplicate')}
      renderItem={({ id, professors }) => (
        <DuplicateCard
          key={id}
          professors={professors}
          onSettled={() => setSettled((ids) => [...ids, id])}
        />
      )}
    />
  );
}

export function RestrictedList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useRestricted()}
      empty={{ ...useEmptyQueue('restricted'), icon: 'lock-open' }}
      renderItem={(professor) => (
        <EntryRow
          type="professor"
          entry={professor}
          trailing={
            <Badge
              label={t(`catalog.status.${professor.status}.name`)}
              tone={professor.status === 'locked' ? 'warning' : 'danger'}
            />
          }
        />
      )}
    />
  );
}
