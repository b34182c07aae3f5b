import { useState } from 'react';
import {
  Button,
  Chip,
  Column,
  Row,
  SelectTrigger,
  Sheet,
} from '@/components/ui';
import {
  rememberCourse,
  useCoursesById,
} from '@/hooks/catalog/usePickerOptions';
import { useTranslation } from '@/hooks/useTranslation';
import { courseName } from '@/lib/catalog/names';
import { CourseChoices } from './CourseChoices';

/** An input whose value is a course's id, or with `multiple` a list of ids. */
export function CoursePicker({
  label,
  value,
  onChange,
  multiple,
  universityId,
  preferred = [],
  clearLabel,
  canAdd = true,
  ...trigger
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const ids = [value].flat().filter(Boolean);
  const chosen = useCoursesById(ids, preferred);
  const title = label ?? t(multiple ? 'pickers.courses' : 'pickers.course');
  const close = () => setOpen(false);

  function pick(course) {
    if (course) rememberCourse(course);
    if (!multiple) {
      close();
      onChange(course?.id ?? null, course);
    } else if (ids.includes(course.id)) {
      onChange(ids.filter((id) => id !== course.id));
    } else {
      onChange([...ids, course.id]);
    }
  }

  function summary() {
    if (ids.length === 0) return undefined;
    if (multiple) return t('pickers.chosen', { count: ids.length });
    return trigger.chip ? chosen[0].code : courseName(chosen[0]);
  }

  return (
    <Column gap={multiple && ids.length > 0 ? 'xs' : 'none'}>
      <SelectTrigger
        label={title}
        text={summary()}
        onPress={() => setOpen(true)}
        {...trigger}
      />
      {multiple && (
        <Row wrap style={{ rowGap: 0 }}>
          {chosen.map((course) => (
            <Chip
              key={course.id}
              selected
              label={courseName(course)}
              trailingIcon="close"
              style={{ maxWidth: '100%' }}
              aria-label={t('pickers.remove', { course: course.code })}
              onPress={() => pick(course)}
            />
          ))}
        </Row>
      )}
      <Sheet tall open={isOpen} onClose={close} title={title}>
        <CourseChoices
          {...{ ids, multiple, universityId, clearLabel }}
          preferred={[...preferred, ...chosen]}
          canAdd={canAdd && Boolean(universityId)}
          onPick={pick}
        >
          {multiple && <Button label={t('common.done')} onPress={close} />}
        </CourseChoices>
      </Sheet>
    </Column>
  );
}
