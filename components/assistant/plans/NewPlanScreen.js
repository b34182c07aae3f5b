import { router, useLocalSearchParams } from 'expo-router';
import { CoursePicker } from '@/components/catalog/CoursePicker';
import { Field, FormScreen, ScreenHeader } from '@/components/ui';
import { examDateRange, MAX_HOURS_PER_WEEK } from '@/domain/studyPlans';
import { useMe } from '@/hooks/accounts/useMe';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useMakePlan } from '@/hooks/assistant/usePlans';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { serverNow } from '@/lib/api/clock';
import { planFormSchema } from '@/lib/assistant/planForm';
import { DateField } from './DateField';

export function NewPlanScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const hasModel = useMeta().assistant !== false;
  const { courseId = me.courses.length === 1 ? me.courses[0].id : null } =
    useLocalSearchParams();
  const make = useMakePlan();
  const form = useSchemaForm(planFormSchema, {
    defaultValues: { courseId, examDate: '', hoursPerWeek: '6', topics: '' },
    errorFields: { assistant_unavailable: 'topics' },
    async onSubmit(values) {
      const plan = await make.mutateAsync(values);
      router.replace(`/plans/${plan.id}`);
    },
  });

  return (
    <FormScreen form={form} submitLabel={t('plans.submit')} guardChanges>
      <ScreenHeader title={t('plans.make')} />
      <Field
        form={form}
        name="courseId"
        as={CoursePicker}
        universityId={me.universityId}
        preferred={me.courses}
      />
      <Field
        form={form}
        name="examDate"
        as={DateField}
        label={t('plans.examDate')}
        {...examDateRange(serverNow())}
      />
      <Field
        form={form}
        name="hoursPerWeek"
        kind="number"
        label={t('plans.hoursPerWeek')}
        hint={t('plans.hoursHint', { max: MAX_HOURS_PER_WEEK })}
      />
      <Field
        form={form}
        name="topics"
        multiline
        label={
          hasModel
            ? t('common.optional', { label: t('plans.topics') })
            : t('plans.topics')
        }
        hint={t(hasModel ? 'plans.topicsHint' : 'plans.ownTopicsHint')}
      />
    </FormScreen>
  );
}
