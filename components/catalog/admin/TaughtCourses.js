import { useSetTeaches } from '@/hooks/catalog/useCatalogAdmin';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { CoursePicker } from '../CoursePicker';

/** A professor's courses. Each tick is saved at once. */
export function TaughtCourses({ professor: { id, universityId, courses } }) {
  const { t } = useTranslation();
  const setTeaches = useSetTeaches();
  const ids = courses.map((course) => course.id);

  function change(next) {
    const teaches = next.length > ids.length;
    const [longer, shorter] = teaches ? [next, ids] : [ids, next];
    const courseId = longer.find((one) => !shorter.includes(one));
    setTeaches.mutate(
      { id, courseId, teaches },
      {
        onSuccess(saved) {
          const isHeld = !teaches && saved.courses.length === ids.length;
          showToast(t(isHeld ? 'catalog.edit.heldByReviews' : 'common.saved'));
        },
      }
    );
  }

  return (
    <CoursePicker
      multiple
      label={t('catalog.courses')}
      universityId={universityId}
      preferred={courses}
      value={ids}
      disabled={!useOnline()}
      onChange={change}
    />
  );
}
