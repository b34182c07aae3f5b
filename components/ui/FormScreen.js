import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslation } from '@/hooks/useTranslation';
import { revealFocused } from '@/lib/keyboard/revealFocused';
import { useFooterHeight } from '@/stores/overlays';
import { Footer } from './Footer';
import { FormError } from './FormError';
import { ScrollScreen } from './ScrollScreen';
import { SubmitButton } from './SubmitButton';
import { Text } from './Text';

// Room for the error under the focused field.
const UNDER_FIELD = 48;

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
  const { bottom } = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful, submitCount } =
    useFormState({
      control: form.control,
    });
  useLeaveGuard(
    guardChanges && isDirty && !isSubmitting && !isSubmitSuccessful
  );
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');

  // The refused field takes the focus before its error and the taller footer are drawn.
  useEffect(() => {
    if (hasFieldErrors) revealFocused();
  }, [hasFieldErrors, submitCount]);

  return (
    <>
      <ScrollScreen
        as={KeyboardAwareScrollView}
        bottomOffset={footerHeight - bottom + UNDER_FIELD}
        tabIndex={undefined}
      >
        {children}
      </ScrollScreen>
      <Footer>
        <FormError form={form} />
        {hasFieldErrors && (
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
