import { useLocalSearchParams } from 'expo-router';
import {
  Badge,
  Button,
  Column,
  Footer,
  IconButton,
  QueryState,
  Row,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '@/components/ui';
import {
  useDeletePlan,
  usePlan,
  useSavePlan,
} from '@/hooks/assistant/usePlans';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { toLocalDate } from '@/lib/assistant/calendarDate';
import { courseName } from '@/lib/catalog/names';
import { confirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { WeekCard } from './WeekCard';

export function PlanScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams();
  const query = usePlan(id);
  const save = useSavePlan();
  const remove = useDeletePlan();

  async function askToDelete() {
    const agreed = await confirm({
      title: t('plans.deleteQuestion'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.mutate(id, { onSuccess: () => goBack('/me/plans') });
  }

  return (
    <>
      <ScreenHeader
        title={t('plans.one')}
        actions={
          query.data?.saved && (
            <IconButton
              icon="delete"
              label={t('plans.delete')}
              needsNetwork
              onPress={askToDelete}
            />
          )
        }
      />
      <QueryState query={query}>
        {(plan) => (
          <ScrollScreen>
            <Column>
              <Text role="heading" aria-level={2} variant="title">
                {courseName({ code: plan.courseCode, title: plan.courseTitle })}
              </Text>
              <Row wrap>
                <Badge
                  icon="event"
                  label={t('plans.examOn', {
                    date: format.date(toLocalDate(plan.examDate)),
                  })}
                />
                <Badge
                  icon="schedule"
                  label={t('plans.weekly', { count: plan.hoursPerWeek })}
                />
              </Row>
            </Column>
            {plan.weeks.map((week) => (
              <WeekCard key={week.week} {...week} />
            ))}
          </ScrollScreen>
        )}
      </QueryState>
      {query.data?.saved === false && (
        <Footer>
          <Button
            label={t('plans.save')}
            needsNetwork
            loading={save.isPending}
            onPress={() =>
              save.mutate(id, { onSuccess: () => showToast(t('plans.saved')) })
            }
          />
        </Footer>
      )}
    </>
  );
}
