import {
  Choice,
  Column,
  Divider,
  Field,
  FormScreen,
  Notice,
  StarInput,
} from '@/components/ui';
import { EntryHeading } from '@/components/pages/EntryHeading';
import { CRITERIA, NEUTRAL_CRITERIA, STARS } from '@/domain/ratings';
import { useReviewForm } from '@/hooks/reviews/useReviewForm';
import { useTranslation } from '@/hooks/useTranslation';
import { scaleEnds } from '@/lib/reviews/scaleEnds';
import { CourseField } from './CourseField';
import { DisclosureFields } from './DisclosureFields';
import { ReviewPreview } from './ReviewPreview';
import { ReviewTextField } from './ReviewTextField';

export function ReviewForm({
  type,
  page,
  review,
  course,
  onCourseChange,
  onPublished,
}) {
  const { t } = useTranslation();
  const { form, problems, isRestored, discardDraft } = useReviewForm({
    type,
    targetId: page.id,
    review,
    course,
    onPublished,
  });
  const isProfessor = type === 'professor';
  const yesOrNo = [
    { value: true, label: t('reviewForm.yes') },
    { value: false, label: t('reviewForm.no') },
  ];

  return (
    <FormScreen
      form={form}
      submitLabel={t(review ? 'reviewForm.update' : 'reviewForm.publish')}
    >
      <EntryHeading type={type} entry={page} compact />
      {isRestored && (
        <Notice
          tone="brand"
          icon="history"
          message={t('reviewForm.restored')}
          action={{ label: t('reviewForm.discard'), onPress: discardDraft }}
        />
      )}
      {review && (
        <Notice icon="edit" message={t(`reviewForm.editing.${type}`)} />
      )}
      {isProfessor && (
        <Field
          form={form}
          name="courseId"
          as={CourseField}
          professor={page}
          course={course}
          onPick={onCourseChange}
        />
      )}
      <Column gap="md">
        {CRITERIA[type].map((name) => (
          <CriterionField key={name} form={form} name={name} />
        ))}
      </Column>
      {isProfessor && (
        <Field
          form={form}
          name="wouldTakeAgain"
          as={Choice}
          label={t('reviewForm.takeAgain')}
          options={yesOrNo}
        />
      )}
      <ReviewTextField form={form} type={type} problems={problems} />
      {isProfessor && <DisclosureFields form={form} />}
      <Divider />
      <ReviewPreview
        form={form}
        type={type}
        page={page}
        review={review}
        course={course}
      />
    </FormScreen>
  );
}

function CriterionField({ form, name }) {
  const { t } = useTranslation();
  const neutral = NEUTRAL_CRITERIA.includes(name);
  const label = t(`criteria.${name}.label`);
  const scale = neutral ? name : 'quality';

  return (
    <Field
      form={form}
      name={`ratings.${name}`}
      as={StarInput}
      label={neutral ? `${label} (${scaleEnds(t, name)})` : label}
      words={STARS.map((stars) => t(`reviewForm.words.${scale}.${stars}`))}
      neutral={neutral}
    />
  );
}
