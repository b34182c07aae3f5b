import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { Footer } from './Footer';
import { FormError } from './FormError';
import { ScrollScreen } from './ScrollScreen';
import { SubmitButton } from './SubmitButton';
import { Text } from './Text';

// Room for the footer and for the error under the focused field.
const KEYBOARD_CLEARANCE = 130;

/**
 * A form whose focused field and submit button stay above the keyboard.
 * `guardChanges` asks before typed text is lost by leaving.
 */
export function FormScreen({
  form,
  submitLabel,
  submitVariant,
  guardChanges = false,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  useLeaveGuard(
    guardChanges && isDirty && !isSubmitting && !isSubmitSuccessful
  );

  return (
    <>
      <ScrollScreen
        as={KeyboardAwareScrollView}
        bottomOffset={KEYBOARD_CLEARANCE}
        tabIndex={undefined}
      >
        {children}
      </ScrollScreen>
      <Footer>
        <FormError form={form} />
        {Object.keys(errors).some((name) => name !== 'root') && (
          <Text variant="detail" color="danger" center>
            {t('ui.checkFields')}
          </Text>
        )}
        <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
        {footer}
      </Footer>
    </>
  );
}
