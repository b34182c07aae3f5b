import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import logo from '@/assets/logo.png';
import {
  Button,
  Column,
  Field,
  FormScreen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { signInSchema } from '@/domain/accounts';
import { useSignIn } from '@/hooks/accounts/useAuth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { LanguageButton } from './LanguageButton';

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useSchemaForm(signInSchema, {
    defaultValues: { email: '', password: '' },
    errorFields: { wrong_password: 'password' },
    onSubmit: signIn.mutateAsync,
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('auth.signIn')}
      footer={
        <Button
          variant="tonal"
          label={t('auth.createAccount')}
          href="/sign-up"
        />
      }
    >
      <ScreenHeader headerLeft={() => null} actions={<LanguageButton />} />
      <Column style={styles.welcome}>
        <Image source={logo} accessibilityLabel="" style={styles.logo} />
        <Text role="heading" variant="display">
          {t('auth.headline')}
        </Text>
        <Text color="muted">{t('auth.pitch')}</Text>
      </Column>
      <Field
        form={form}
        name="email"
        kind="email"
        label={t('auth.email')}
        next="password"
      />
      <Field
        form={form}
        name="password"
        kind="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="plain"
        compact
        label={t('auth.forgot')}
        href="/reset-password"
        style={styles.forgot}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 64 },
  welcome: { paddingBottom: SPACE.sm },
  forgot: {
    alignSelf: 'flex-start',
    marginStart: -SPACE.md,
    marginTop: -SPACE.sm,
  },
});
