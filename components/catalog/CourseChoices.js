import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  OptionRow,
  SearchField,
  SheetList,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useCourseOptions } from '@/hooks/catalog/usePickerOptions';
import { useDebounced } from '@/hooks/useDebounced';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { titleOf } from '@/lib/catalog/names';
import { NewCourseForm } from './NewCourseForm';

const distinct = (courses) => [
  ...new Map(courses.map((course) => [course.id, course])).values(),
];

/** The inside of the course picker's sheet. `children` go under the list. */
export function CourseChoices({
  ids,
  multiple,
  universityId,
  preferred,
  clearLabel,
  canAdd,
  onPick,
  children,
}) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const localName = useLocalName();
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  // Fixed while the sheet is open, so that a row does not jump when it is ticked.
  const [pinned, setPinned] = useState(preferred);
  const q = useDebounced(typed.trim());
  const options = useCourseOptions({
    universityId: universityId || undefined,
    q,
  });
  const found = universityId || q ? (options.data?.items ?? []) : [];

  function pickAdded(course) {
    setPinned([course, ...pinned]);
    setTyped('');
    setAdding(false);
    if (!multiple || !ids.includes(course.id)) onPick(course);
  }

  if (isAdding) {
    return (
      <NewCourseForm
        universityId={universityId}
        typed={typed.trim()}
        onAdded={pickAdded}
        onCancel={() => setAdding(false)}
      />
    );
  }
  return (
    <>
      <Column padded>
        <SearchField
          label={t('pickers.searchCourses')}
          value={typed}
          onChange={setTyped}
        />
      </Column>
      <SheetList
        query={options}
        items={distinct(q ? found : [...pinned, ...found])}
        header={
          clearLabel && !q ? (
            <OptionRow
              title={clearLabel}
              selected={ids.length === 0}
              onPress={() => onPick(null)}
            />
          ) : null
        }
        skeleton={
          universityId || q ? undefined : (
            <EmptyState icon="search" title={t('pickers.searchCourses')} />
          )
        }
        empty={{
          icon: 'menu-book',
          title: t(q ? 'pickers.noCourse' : 'pickers.noCourses'),
          message: canAdd ? t('pickers.addHint') : undefined,
        }}
        renderItem={(course) => (
          <OptionRow
            title={course.code}
            subtitle={detailLine(
              titleOf(course),
              !universityId &&
                localName(course.universityName, course.universityNameAr)
            )}
            multiple={multiple}
            selected={ids.includes(course.id)}
            onPress={() => onPick(course)}
          />
        )}
      />
      <Column padded style={styles.foot}>
        {canAdd && (
          <Button
            variant="tonal"
            icon="add"
            label={t('pickers.addMissing')}
            needsNetwork
            onPress={() => setAdding(true)}
          />
        )}
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ foot: { paddingVertical: SPACE.md } });
