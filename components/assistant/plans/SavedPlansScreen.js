import {
  Avatar,
  IconButton,
  ListRow,
  PagedList,
  ScreenHeader,
} from '@/components/ui';
import { useSavedPlans } from '@/hooks/assistant/usePlans';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { toLocalDate } from '@/lib/assistant/calendarDate';
import { courseName } from '@/lib/catalog/names';

export function SavedPlansScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const plans = useSavedPlans();
  const add = { label: t('plans.make'), href: '/plans/new' };

  return (
    <>
      <ScreenHeader
        title={t('plans.title')}
        actions={<IconButton icon="add" {...add} />}
      />
      <PagedList
        query={plans}
        empty={{
          icon: 'event',
          title: t('plans.none.title'),
          message: t('plans.none.message'),
          action: add,
        }}
        renderItem={(plan) => (
          <ListRow
            href={`/plans/${plan.id}`}
            leading={<Avatar icon="event" size={40} square />}
            title={courseName({
              code: plan.courseCode,
              title: plan.courseTitle,
            })}
            subtitle={t('plans.examOn', {
              date: format.date(toLocalDate(plan.examDate)),
            })}
          />
        )}
      />
    </>
  );
}
