import { useState } from 'react';
import { ActionSheet, Card, Divider } from '@/components/ui';
import { useKeepApart } from '@/hooks/catalog/useCatalogAdmin';
import { useConfirmedMerge } from '@/hooks/catalog/useConfirmedMerge';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useTranslation } from '@/hooks/useTranslation';
import { CardActions } from './CardActions';
import { EntryRow } from './EntryRow';

export function DuplicateCard({ professors, onSettled }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const [isChoosing, setChoosing] = useState(false);
  const keepApart = useKeepApart();
  const mergeInto = useConfirmedMerge('professor', onSettled);
  const [one, other] = professors;

  // Two namesakes would otherwise give two equal choices.
  const keep = (into, from) => ({
    label: detailLine(into.name, into.department),
    hint: t('ratings.reviews', { count: into.reviewCount }),
    icon: 'person',
    onPress: () => mergeInto(from, into),
  });

  return (
    <Card flush>
      <EntryRow type="professor" entry={one} />
      <Divider inset />
      <EntryRow type="professor" entry={other} />
      <CardActions
        other={{
          label: t('catalog.queue.twoPeople'),
          needsNetwork: true,
          loading: keepApart.isPending,
          onPress: () => keepApart.mutate(professors, { onSuccess: onSettled }),
        }}
        main={{
          label: t('catalog.merge.action'),
          icon: 'call-merge',
          onPress: () => setChoosing(true),
        }}
      />
      <ActionSheet
        open={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('catalog.merge.whichStays')}
        actions={[keep(one, other), keep(other, one)]}
      />
    </Card>
  );
}
