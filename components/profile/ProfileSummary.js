import { Avatar, Badge, Column, Row, Text } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { studiesOf } from '@/lib/connections/describe';

export function ProfileSummary() {
  const { t } = useTranslation();
  const localName = useLocalName();
  const { displayName, avatarUrl, university, major, year, verified } = useMe();
  const studies = studiesOf(t, { major, year });

  return (
    <Row gap="lg">
      <Avatar name={displayName} url={avatarUrl} size={72} />
      <Column grow gap="none">
        <Text variant="title">{displayName}</Text>
        <Text variant="detail" color="muted">
          {localName(university.name, university.nameAr)}
        </Text>
        {studies ? (
          <Text variant="detail" color="muted">
            {studies}
          </Text>
        ) : null}
        {verified && (
          <Row>
            <Badge tone="brand" icon="verified" label={t('verify.badge')} />
          </Row>
        )}
      </Column>
    </Row>
  );
}
