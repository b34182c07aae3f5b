import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NewCourseForm } from '@/components/catalog/NewCourseForm';
import { Avatar, Button, ListRow, Sheet } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useBrowsedUniversity } from '@/hooks/search/useBrowsing';
import { pageHref, withParams } from '@/lib/navigation/links';

/** The way to add what is missing, starting from `typed`: a button, or a list's last row. */
export function AddEntry({ type, typed = '', asRow }) {
  const { t } = useTranslation();
  const university = useBrowsedUniversity();
  const [isAddingCourse, setAddingCourse] = useState(false);
  const close = () => setAddingCourse(false);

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

  function openCourse({ id }) {
    close();
    router.push(pageHref('course', id));
  }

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
          label={label}
          style={styles.button}
          {...press}
        />
      )}
      <Sheet
        flush
        open={isAddingCourse}
        onClose={close}
        title={t('explore.addCourseAt', { university: university.name })}
      >
        <NewCourseForm
          universityId={university.id}
          typed={typed}
          onAdded={openCourse}
          onCancel={close}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACE.sm } });
