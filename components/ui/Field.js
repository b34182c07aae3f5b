import { useController } from 'react-hook-form';
import { useLanguage } from '@/hooks/useLocale';
import { fieldMessage } from '@/lib/i18n/errors';
import { TextField } from './TextField';

/**
 * Binds an input that takes `value`, `onChange` and `error` to a form's field.
 * `next` names the field that the return key moves to.
 */
export function Field({
  form,
  name,
  next,
  onChange,
  as: Input = TextField,
  ...props
}) {
  const language = useLanguage();
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange: store, ref } = field;
  const problem = fieldState.error?.problem;
  const returnKey = next && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: () => form.setFocus(next),
  };

  function change(newValue, ...details) {
    store(newValue);
    onChange?.(newValue, ...details);
  }

  return (
    <Input
      ref={ref}
      value={value}
      onChange={change}
      error={problem && fieldMessage(problem, language)}
      {...returnKey}
      {...props}
    />
  );
}
