import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Column, Row, Text } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';

export function ProfileSummary() {
  const { t } = useTranslation();
  const localName = useLocalName();
  const { displayName, avatarUrl, university, major, year, verified } = useMe();
  const detailLine = useDetailLine();
  const studies = detailLine(major, year && t('profile.inYear', { year }));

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
