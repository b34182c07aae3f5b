import { Card, ListRow } from '@/components/ui';
import { usePlaceLine } from '@/hooks/catalog/usePlaceLine';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { readSource } from '@/lib/catalog/readSource';
import { pageHref } from '@/lib/navigation/links';
import { MergeRow } from './MergeRow';

/** Where a professor or course belongs and came from, and the way to merge it. */
export function RecordFacts({ type, record }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const placeLine = usePlaceLine();
  const localName = useLocalName();
  const { id, source, addedByStudent, aliases, status } = record;
  const origin = source
    ? placeLine(readSource(source))
    : t(addedByStudent ? 'catalog.edit.byStudent' : 'catalog.edit.byHand');

  return (
    <Card flush>
      {status !== 'withdrawn' && (
        <ListRow
          icon="visibility"
          title={t('catalog.edit.viewPage')}
          subtitle={localName(record.universityName, record.universityNameAr)}
          href={pageHref(type, id)}
        />
      )}
      <ListRow
        icon="description"
        title={t('catalog.edit.origin')}
        subtitle={origin}
      />
      {aliases.length > 0 && (
        <ListRow
          icon="history"
          title={t('catalog.edit.formerly')}
          subtitle={detailLine(...aliases)}
          lines={4}
        />
      )}
      <MergeRow type={type} record={record} />
    </Card>
  );
}
