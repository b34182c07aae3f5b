import { useLocalSearchParams } from 'expo-router';
import {
  Card,
  ListRow,
  Notice,
  QueryState,
  ScreenHeader,
  ScrollScreen,
  UserText,
} from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { usePerson } from '@/hooks/connections/usePeople';
import { useTranslation } from '@/hooks/useTranslation';
import { CommonGround } from './CommonGround';
import { PersonActions } from './PersonActions';
import { PersonHeading } from './PersonHeading';
import { PersonMenu } from './PersonMenu';

export function PersonScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = usePerson(id);
  const isMe = useMe().id === id;
  const edit = { label: t('common.edit'), href: '/me/edit' };

  return (
    <>
      <ScreenHeader
        title={t('people.profile')}
        actions={
          query.data &&
          !query.error &&
          !isMe && <PersonMenu person={query.data} />
        }
      />
      <QueryState query={query}>
        {(person) => (
          <ScrollScreen onRefresh={query.refetch}>
            <PersonHeading person={person}>
              {person.bio ? <UserText center>{person.bio}</UserText> : null}
            </PersonHeading>
            {isMe ? (
              <Notice message={t('people.ownProfile')} action={edit} />
            ) : (
              <PersonActions person={person} />
            )}
            {person.isTutor && (
              <Card flush>
                <ListRow
                  icon="school"
                  title={t('people.tutors')}
                  href={`/tutors/${id}`}
                />
              </Card>
            )}
            <CommonGround person={person} isMe={isMe} />
          </ScrollScreen>
        )}
      </QueryState>
    </>
  );
}
