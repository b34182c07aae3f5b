import { useState } from 'react';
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
import { useClassmates } from '@/hooks/connections/usePeople';
import { useTranslation } from '@/hooks/useTranslation';
import { ConnectableRow } from './ConnectableRow';
import { FindableNotice } from './FindableNotice';

const SHOWN_AT_FIRST = 4;

function Classmates({ query }) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const { items } = query.data;
  const shown = isExpanded ? items : items.slice(0, SHOWN_AT_FIRST);
  if (items.length === 0) {
    return <Text color="muted">{t('people.classmates.none')}</Text>;
  }

  return (
    <Card flush>
      {shown.map((person) => (
        <ConnectableRow key={person.id} person={person} />
      ))}
      {(shown.length < items.length || query.hasNextPage) && (
        <Button
          variant="plain"
          label={t('people.classmates.more')}
          loading={query.isFetchingNextPage}
          onPress={() =>
            isExpanded ? query.fetchNextPage() : setExpanded(true)
          }
        />
      )}
    </Card>
  );
}

/** The students of a course who chose to be found. */
export function CourseClassmates({ courseId }) {
  const { t } = useTranslation();
  const { courseIds } = useMe();
  const classmates = useClassmates(courseId);

  return (
    <Column gap="md">
      <SectionTitle title={t('people.classmates.title')} />
      {courseIds.includes(courseId) && <FindableNotice />}
      <QueryState query={classmates} skeleton={<SkeletonRows count={2} />}>
        {() => <Classmates query={classmates} />}
      </QueryState>
    </Column>
  );
}
