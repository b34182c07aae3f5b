import { useWatch } from 'react-hook-form';
import { Checkbox, Column, Field, Select, SwitchRow } from '@/components/ui';
import { GRADES } from '@/domain/reviews';
import { useTranslation } from '@/hooks/useTranslation';

/** What a review tells about its author: the grade, and the name. */
export function DisclosureFields({ form }) {
  const { t } = useTranslation();
  const [grade, anonymous] = useWatch({
    control: form.control,
    name: ['grade', 'anonymous'],
  });
  const options = GRADES.map((value) => ({
    value,
    label: t(`reviewForm.grades.${value}`, { defaultValue: value }),
  }));

  return (
    <Column gap="lg">
      <Field
        form={form}
        name="grade"
        as={Select}
        label={t('common.optional', { label: t('reviewForm.grade') })}
        placeholder={t('reviewForm.noGrade')}
        clearLabel={t('reviewForm.noGrade')}
        options={options}
      />
      {grade && anonymous ? (
        <Field
          form={form}
          name="showGrade"
          as={Checkbox}
          label={t('reviewForm.showGrade')}
          hint={t('reviewForm.showGradeHint')}
        />
      ) : null}
      <Field
        form={form}
        name="anonymous"
        as={SwitchRow}
        icon="visibility-off"
        label={t('reviewForm.anonymous')}
        hint={t(
          anonymous ? 'reviewForm.anonymousOn' : 'reviewForm.anonymousOff'
        )}
      />
    </Column>
  );
}
