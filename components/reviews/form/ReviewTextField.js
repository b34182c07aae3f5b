import { useWatch } from 'react-hook-form';
import { Column, Field, Notice } from '@/components/ui';
import { REVIEW_LENGTH } from '@/domain/reviews';
import { asRead, textLength } from '@/domain/text';
import { useTranslation } from '@/hooks/useTranslation';

/** The text, and what to rephrase in it for as long as those words are there. */
export function ReviewTextField({ form, type, problems }) {
  const { t } = useTranslation();
  const text = useWatch({ control: form.control, name: 'text' });
  const missing = REVIEW_LENGTH.min - textLength(text.trim());
  const plain = asRead(text).toLowerCase();
  const isInText = (word) => plain.includes(word.toLowerCase());
  const remaining = problems
    .map(({ kind, words }) => ({ kind, words: words.filter(isInText) }))
    .filter(({ words }) => words.length > 0);

  return (
    <Column>
      <Field
        form={form}
        name="text"
        multiline
        label={t('reviewForm.text')}
        placeholder={t(`reviewForm.prompt.${type}`)}
        hint={
          missing > 0
            ? t('reviewForm.missing', { count: missing })
            : t('reviewForm.civil')
        }
        max={REVIEW_LENGTH.max}
      />
      {remaining.map(({ kind, words }) => (
        <Notice
          key={kind}
          tone="danger"
          title={words
            .map((word) => t('reviewForm.refused.word', { word }))
            .join(' ')}
          message={t(`reviewForm.refused.${kind}`)}
        />
      ))}
    </Column>
  );
}
