import {
  Card,
  Chip,
  Column,
  ListRow,
  Row,
  SectionTitle,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { SkippedRows } from './SkippedRows';

export const ENTRY_KINDS = ['universities', 'professors', 'courses', 'links'];

export function ImportReport({ report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dryRun, filledIn, examples, columns } = report;
  const kinds = ENTRY_KINDS.filter(
    (kind) => report[kind].added + report[kind].matched > 0
  );
  const unused = columns.filter(({ field }) => !field);
  const figure = (count) => (
    <Text variant="title" color={count > 0 ? 'brand' : 'muted'}>
      {format.number(count)}
    </Text>
  );

  return (
    <>
      {kinds.length > 0 && (
        <Column gap="sm">
          <SectionTitle
            title={t(dryRun ? 'catalog.import.toAdd' : 'catalog.import.added')}
          />
          <Card flush>
            {kinds.map((kind) => (
              <ListRow
                key={kind}
                title={t(`catalog.${kind}`)}
                subtitle={t('catalog.import.matched', {
                  number: format.number(report[kind].matched),
                })}
                trailing={figure(report[kind].added)}
              />
            ))}
            {filledIn > 0 && (
              <ListRow
                title={t('catalog.import.filledIn')}
                trailing={figure(filledIn)}
              />
            )}
          </Card>
        </Column>
      )}
      <Labels title={t('catalog.import.examples')} labels={examples} />
      <Labels
        title={t('catalog.import.unused')}
        labels={unused.map(({ header }) => header)}
      />
      {report.skippedCount > 0 && <SkippedRows report={report} />}
    </>
  );
}

function Labels({ title, labels }) {
  if (labels.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="label">{title}</Text>
      <Row wrap>
        {[...new Set(labels)].map((label) => (
          <Chip key={label} label={label} />
        ))}
      </Row>
    </Column>
  );
}
