import { useFormState } from 'react-hook-form';
import { Button } from './Button';

export function SubmitButton({ form, ...props }) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      needsNetwork
      loading={isSubmitting}
      onPress={form.submit}
      {...props}
    />
  );
}
