import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { block, fetchBlocked, unblock } from '@/lib/connections/service';
import { confirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import { BLOCKS_KEY } from './keys';

// A block reaches people, chats and tutors alike, and the empty key matches them all.
const invalidates = [[]];

export const useBlocked = () =>
  usePagedQuery({ queryKey: BLOCKS_KEY, fetchPage: fetchBlocked });

/** `block(person)` asks first; `unblock(person)` does not. A person has `id` and `displayName`. */
export function useBlock() {
  const { t } = useTranslation();
  const blocking = useWrite({ mutationFn: block, invalidates });
  const unblocking = useWrite({ mutationFn: unblock, invalidates });

  const run = (write, { id, displayName: name }, done) =>
    write.mutate(id, { onSuccess: () => showToast(t(done, { name })) });

  return {
    isPending: blocking.isPending || unblocking.isPending,
    unblock: (person) => run(unblocking, person, 'people.block.undone'),
    async block(person) {
      const isSure = await confirm({
        title: t('people.block.question', { name: person.displayName }),
        message: t('people.block.effect'),
        confirmLabel: t('people.block.action'),
        destructive: true,
      });
      if (isSure) run(blocking, person, 'people.block.done');
    },
  };
}
