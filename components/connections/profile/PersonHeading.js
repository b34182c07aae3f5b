import { StyleSheet } from 'react-native';
import { Avatar, Column, Text, Touchable } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/layout';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { studiesOf } from '@/lib/connections/describe';

/** The top of a student's or a tutor's page. */
export function PersonHeading({ person, children }) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const studies = studiesOf(t, person);

  return (
    <Column gap="none" style={styles.heading}>
      <Avatar name={person.displayName} url={person.avatarUrl} size={96} />
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        center
        style={styles.name}
      >
        {person.displayName}
      </Text>
      {studies ? (
        <Text color="muted" center style={styles.studies}>
          {studies}
        </Text>
      ) : null}
      <Touchable
        href={`/universities/${person.universityId}`}
        style={styles.link}
      >
        <Text variant="label" color="brand" center>
          {localName(person.universityName, person.universityNameAr)}
        </Text>
      </Touchable>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: SPACE.md },
  studies: { maxWidth: '100%' },
  link: {
    minHeight: TARGET,
    maxWidth: '100%',
    paddingVertical: SPACE.md,
    marginTop: -SPACE.sm,
  },
});
