import { router } from 'expo-router';
import { Sheet } from '@/components/ui';
import { pageHref } from '@/lib/navigation/links';
import { NewCourseForm } from './NewCourseForm';

/** Adds a course and opens its page. Other props go to the form. */
export function NewCourseSheet({ open, onClose, title, ...form }) {
  function openCourse({ id }) {
    onClose();
    router.push(pageHref('course', id));
  }

  return (
    <Sheet flush open={open} onClose={onClose} title={title}>
      <NewCourseForm {...form} onAdded={openCourse} onCancel={onClose} />
    </Sheet>
  );
}
