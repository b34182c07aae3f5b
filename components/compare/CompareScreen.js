import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { UniversitySheet } from '@/components/catalog/UniversitySheet';
import { ShareButton } from '@/components/pages/ShareButton';
import { TypeChoice } from '@/components/ratings/TypeChoice';
import {
  Button,
  EmptyState,
  QueryState,
  ScreenHeader,
  ScrollScreen,
} from '@/components/ui';
import { comparedIds, MAX_COMPARED, MIN_COMPARED } from '@/domain/comparison';
import { useCompared } from '@/hooks/reviews/useTargetPage';
import { useTranslation } from '@/hooks/useTranslation';
import { compareHref } from '@/lib/navigation/links';
import { ComparedHeads } from './ComparedHeads';
import { ComparisonTable } from './ComparisonTable';
import { CourseScope } from './CourseScope';
import { ProfessorSheet } from './ProfessorSheet';

const show = (ids) => router.setParams({ ids: ids.join(',') || undefined });

/** Two or three professors or universities. The URL holds the whole comparison. */
export function CompareScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const type = params.type === 'professor' ? 'professor' : 'university';
  const courseId = (type === 'professor' && params.courseId) || undefined;
  const ids = comparedIds(params.ids);
  const query = useCompared(type, ids, courseId);

  return (
    <>
      <ScreenHeader
        title={t('compare.title')}
        actions={
          query.data?.length >= MIN_COMPARED && (
            <ShareButton
              title={t('compare.title')}
              path={compareHref(type, ids, courseId)}
            />
          )
        }
      />
      <QueryState query={query}>
        {(entries) => (
          <Comparison
            type={type}
            entries={entries}
            courseId={courseId}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </>
  );
}

function Comparison({ type, entries, courseId, onRefresh }) {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const ids = entries.map(({ id }) => id);
  const add = {
    label: t(`compare.add.${type}`),
    icon: 'add',
    needsNetwork: true,
    onPress: () => setAdding(true),
  };
  const sheet = {
    open: isAdding,
    exclude: ids,
    onClose: () => setAdding(false),
    onPick: ({ id }) => show([...ids, id]),
  };

  return (
    <ScrollScreen onRefresh={onRefresh}>
      {ids.length === 0 ? (
        <TypeChoice label={t('compare.what')} type={type} />
      ) : (
        <ComparedHeads
          type={type}
          entries={entries}
          onRemove={(id) => show(ids.filter((other) => other !== id))}
        />
      )}
      {courseId && <CourseScope courseId={courseId} />}
      {ids.length < MIN_COMPARED ? (
        <EmptyState
          icon="compare-arrows"
          title={t(
            ids.length === 0
              ? `compare.start.${type}`
              : `compare.addOne.${type}`
          )}
          message={t('compare.explain')}
          action={{ ...add, variant: 'filled' }}
        />
      ) : (
        <>
          <ComparisonTable type={type} entries={entries} />
          {ids.length < MAX_COMPARED && <Button variant="tonal" {...add} />}
        </>
      )}
      {type === 'university' ? (
        <UniversitySheet {...sheet} />
      ) : (
        <ProfessorSheet {...sheet} beside={entries[0]} courseId={courseId} />
      )}
    </ScrollScreen>
  );
}
