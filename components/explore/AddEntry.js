import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NewCourseSheet } from '@/components/catalog/NewCourseSheet';
import { Avatar, Button, ListRow } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useBrowsedUniversity } from '@/hooks/search/useBrowsing';
import { useTranslation } from '@/hooks/useTranslation';
import { withParams } from '@/lib/navigation/links';

/** The way to add what is missing, starting from `typed`: a button, or a list's last row. */
export function AddEntry({ type, typed = '', asRow }) {
  const { t } = useTranslation();
  const university = useBrowsedUniversity();
  const [isAddingCourse, setAddingCourse] = useState(false);

  const label = t(`explore.${typed && !asRow ? 'addThis' : 'add'}.${type}`);
  const press = {
    professor: {
      href: withParams('/professors/new', {
        name: typed,
        universityId: university.id,
      }),
    },
    course: { onPress: () => setAddingCourse(true) },
    // Only a moderator adds a university.
    university: { href: '/legal/contact' },
  }[type];

  return (
    <>
      {asRow ? (
        <ListRow
          leading={<Avatar icon="add" square={type !== 'professor'} />}
          title={label}
          subtitle={t('explore.notListed')}
          {...press}
        />
      ) : (
        <Button
          variant="tonal"
          icon="add"
          needsNetwork
          label={label}
          style={styles.button}
          {...press}
        />
      )}
      <NewCourseSheet
        open={isAddingCourse}
        onClose={() => setAddingCourse(false)}
        title={t('explore.addCourseAt', { university: university.name })}
        universityId={university.id}
        typed={typed}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACE.sm } });
