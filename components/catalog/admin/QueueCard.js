import {
  Button,
  Card,
  Column,
  ListRow,
  Text,
  useIsCramped,
  UserText,
} from '@/components/ui';
import { useCloseQueueItem } from '@/hooks/catalog/useCatalogAdmin';
import { useConfirmedMerge } from '@/hooks/catalog/useConfirmedMerge';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { editHref } from '@/lib/catalog/links';
import { CardActions } from './CardActions';
import { EntryRow } from './EntryRow';

/** A student's addition, with whom it may double, or their correction. */
export function QueueCard({
  item: { id, kind, entry, text, day, lookAlikes },
}) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const format = useFormat();
  const isCramped = useIsCramped(340);
  const close = useCloseQueueItem();
  const mergeInto = useConfirmedMerge('professor');

  return (
    <Card flush>
      <EntryRow entry={entry} />
      <Column padded gap="xs">
        {text && <UserText>{text}</UserText>}
        <Text variant="detail" color="muted">
          {t(`catalog.queue.${kind}.when`, {
            day: format.date(format.inGulfTime(day)),
          })}
        </Text>
      </Column>
      {lookAlikes.map((other) => (
        <ListRow
          key={other.id}
          icon="call-merge"
          title={t('catalog.queue.mayBe', { name: other.name })}
          subtitle={detailLine(
            other.department,
            t('ratings.reviews', { count: other.reviewCount })
          )}
          lines={4}
          actionsBelow={isCramped}
          actions={
            <Button
              compact
              variant="plain"
              needsNetwork
              label={t('catalog.merge.action')}
              onPress={() => mergeInto(entry, other)}
            />
          }
        />
      ))}
      <CardActions
        other={{
          label: t('common.edit'),
          href: editHref(entry.type, entry.id),
        }}
        main={{
          label: t(`catalog.queue.${kind}.close`),
          icon: 'check',
          loading: close.isPending,
          onPress: () => close.mutate(id),
        }}
      />
    </Card>
  );
}
