import { ListRow, Text } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { studiesOf } from '@/lib/connections/describe';
import { PersonAvatar } from './PersonAvatar';

/** A person in a list. One's own university goes without saying, unless `showUniversity`. */
export function PersonRow({ person, reason, showUniversity, ...row }) {
  const { t } = useTranslation();
  const me = useMe();
  const localName = useLocalName();
  const studies = studiesOf(t, person);
  const university = localName(person.universityName, person.universityNameAr);
  const isAtHome = person.universityId === me.universityId && !showUniversity;

  return (
    <ListRow
      title={person.displayName}
      subtitle={isAtHome && studies ? studies : university}
      leading={<PersonAvatar person={person} />}
      href={`/people/${person.id}`}
      {...row}
    >
      {!isAtHome && studies && !reason ? (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {studies}
        </Text>
      ) : null}
      {reason ? (
        <Text variant="detail" color="brand" numberOfLines={2}>
          {reason}
        </Text>
      ) : null}
    </ListRow>
  );
}
