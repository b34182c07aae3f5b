import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, PagedList, ScreenHeader, Sheet } from '@/components/ui';
import { useCourseOptions } from '@/hooks/catalog/usePickerOptions';
import { useDebounced } from '@/hooks/useDebounced';
import { pageHref } from '@/lib/navigation/links';
import { CourseRow } from '../CourseRow';
import { NewCourseForm } from '../NewCourseForm';
import { ListSearch } from './ListSearch';

export function CourseListScreen() {
  const { t } = useTranslation();
  const { id: universityId } = useLocalSearchParams();
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const q = useDebounced(typed.trim());
  const courses = useCourseOptions({ universityId, q });
  const add = {
    label: t('catalog.add.course'),
    needsNetwork: true,
    onPress: () => setAdding(true),
  };
  const close = () => setAdding(false);

  function openAdded(course) {
    close();
    router.push(pageHref('course', course.id));
  }

  return (
    <>
      <ScreenHeader
        title={t('catalog.courses')}
        actions={<IconButton icon="add" {...add} />}
      />
      <ListSearch
        universityId={universityId}
        label={t('pickers.searchCourses')}
        value={typed}
        onChange={setTyped}
      />
      <PagedList
        query={courses}
        empty={{
          icon: q ? 'search-off' : 'menu-book',
          title: t(q ? 'catalog.lists.noMatch' : 'catalog.lists.noCourses'),
          message: t('catalog.lists.addCourseHint'),
          action: add,
        }}
        renderItem={(course) => <CourseRow course={course} hideUniversity />}
      />
      <Sheet flush open={isAdding} onClose={close} title={add.label}>
        <NewCourseForm
          universityId={universityId}
          typed={typed.trim()}
          onAdded={openAdded}
          onCancel={close}
        />
      </Sheet>
    </>
  );
}
