import { useEffect, useState } from 'react';
import {
  professorReviewSchema,
  universityReviewSchema,
} from '@/domain/reviews';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { hasOwnWork, startingValues } from '@/lib/reviews/formValues';
import {
  draftKey,
  dropDraft,
  keepDraft,
  readDraft,
} from '@/stores/reviewDrafts';
import { useSaveReview } from './useReviewWrites';

const SCHEMAS = {
  professor: professorReviewSchema,
  university: universityReviewSchema,
};

// A review written on another device can arrive under a draft that was begun as new.
function findDraftKey({ targetId, review, courseId, start }) {
  const own = draftKey(targetId, review?.id);
  const begun = readDraft(draftKey(targetId));
  const isForThis =
    begun &&
    (begun.course?.id ?? null) === courseId &&
    hasOwnWork(begun.values, start);
  return isForThis && !readDraft(own) ? draftKey(targetId) : own;
}

/**
 * The form for a new review, or for editing `review`. Every change is kept as a
 * draft until it is published. `problems` are what the last try was refused for.
 */
export function useReviewForm({ type, targetId, review, course, onPublished }) {
  const courseId = course?.id ?? null;
  const save = useSaveReview(type, targetId);
  const [start] = useState(() => startingValues(type, review));
  const [key] = useState(() =>
    findDraftKey({ targetId, review, courseId, start })
  );
  const [draft, setDraft] = useState(() => readDraft(key));

  const form = useSchemaForm(SCHEMAS[type], {
    defaultValues: { ...(draft?.values ?? start), courseId },
    async onSubmit(values) {
      const saved = await save.mutateAsync(values);
      dropDraft(key);
      onPublished(saved);
    },
  });
  const { watch, getValues, setValue } = form;

  useEffect(() => {
    const { unsubscribe } = watch((values, { name }) => {
      if (!name) return;
      if (hasOwnWork(values, start)) keepDraft(key, values, course);
      else dropDraft(key);
    });
    return unsubscribe;
  }, [watch, key, start, course]);

  // The course decides which review is edited, so it is chosen outside the form.
  useEffect(() => {
    if (getValues('courseId') !== courseId)
      setValue('courseId', courseId, { shouldValidate: true });
  }, [courseId, getValues, setValue]);

  function discardDraft() {
    form.reset({ ...start, courseId });
    dropDraft(key);
    setDraft(undefined);
  }

  return {
    form,
    problems: save.error?.fields?.text?.problems ?? [],
    isRestored: Boolean(draft),
    discardDraft,
  };
}
