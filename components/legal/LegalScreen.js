import * as Linking from 'expo-linking';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import {
  Button,
  Column,
  Divider,
  Notice,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '@/components/ui';
import { LEGAL_PAGES } from '@/constants/navigation';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useTranslation } from '@/hooks/useTranslation';

export function LegalScreen() {
  const { t } = useTranslation();
  const { page } = useLocalSearchParams();
  if (!LEGAL_PAGES.includes(page)) return <Redirect href="/legal/terms" />;
  const sections = t(`legal.${page}.sections`, { returnObjects: true });

  return (
    <ScrollScreen>
      <ScreenHeader title={t(`legal.${page}.title`)} />
      {page === 'contact' && <ContactAddress />}
      {Object.entries(sections).map(([name, { title, body }]) => (
        <Column key={name} gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text color="muted" selectable>
            {body}
          </Text>
        </Column>
      ))}
      <Divider />
      <LegalLinks pages={LEGAL_PAGES.filter((other) => other !== page)} />
    </ScrollScreen>
  );
}

function ContactAddress() {
  const { t } = useTranslation();
  const { contactEmail } = useMeta();
  if (contactEmail === undefined) return null;
  if (!contactEmail) return <Notice message={t('legal.contact.noAddress')} />;
  return (
    <Button
      role="link"
      icon="mail-outline"
      label={contactEmail}
      onPress={() => Linking.openURL(`mailto:${contactEmail}`)}
    />
  );
}
