import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { IconButton, NotFound, PagedList, ScreenHeader } from '@/components/ui';
import { useIsUnknownUniversity } from '@/hooks/catalog/useCatalog';
import { useCourseOptions } from '@/hooks/catalog/usePickerOptions';
import { useTypedSearch } from '@/hooks/search/useTypedSearch';
import { useTranslation } from '@/hooks/useTranslation';
import { CourseRow } from '../CourseRow';
import { NewCourseSheet } from '../NewCourseSheet';
import { ListSearch } from './ListSearch';

export function CourseListScreen() {
  const { t } = useTranslation();
  const { id: universityId } = useLocalSearchParams();
  const [isAdding, setAdding] = useState(false);
  const { q, field } = useTypedSearch();
  const courses = useCourseOptions({ universityId, q });
  const isUnknown = useIsUnknownUniversity(universityId);
  const add = {
    label: t('catalog.add.course'),
    needsNetwork: true,
    onPress: () => setAdding(true),
  };

  if (isUnknown) {
    return (
      <>
        <ScreenHeader title={t('catalog.courses')} />
        <NotFound />
      </>
    );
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
        {...field}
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
      <NewCourseSheet
        open={isAdding}
        onClose={() => setAdding(false)}
        title={add.label}
        universityId={universityId}
        typed={q}
      />
    </>
  );
}
