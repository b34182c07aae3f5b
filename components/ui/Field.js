import { useController } from 'react-hook-form';
import { useLanguage } from '@/hooks/useLocale';
import { fieldMessage } from '@/lib/i18n/errors';
import { TextField } from './TextField';

/** Binds an input that takes `value`, `onChange` and `error` to a form's field. */
export function Field({ form, name, as: Input = TextField, ...props }) {
  const language = useLanguage();
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  const problem = fieldState.error?.problem;

  return (
    <Input
      ref={ref}
      value={value}
      onChange={onChange}
      error={problem && fieldMessage(problem, language)}
      {...props}
    />
  );
}
