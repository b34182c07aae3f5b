import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/ui';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useLocalName } from '@/hooks/useLocale';
import { pageHref } from '@/lib/navigation/links';

/** Where a professor or course belongs and came from. `children` are more rows. */
export function RecordFacts({ type, record, children }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const localName = useLocalName();
  const { id, source, addedByStudent, aliases, status } = record;
  const origin =
    source ??
    t(addedByStudent ? 'catalog.edit.byStudent' : 'catalog.edit.byHand');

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
      {children}
    </Card>
  );
}
