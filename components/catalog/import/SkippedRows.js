import { useTranslation } from 'react-i18next';
import { Card, Column, ListRow, SectionTitle, Text } from '@/components/ui';
import { useDetailLine } from '@/hooks/useDetailLine';
import { useFormat } from '@/hooks/useLocale';

export function SkippedRows({ report: { skipped, skippedCount } }) {
  const { t } = useTranslation();
  const detailLine = useDetailLine();
  const format = useFormat();
  const placeOf = ({ sheet, line, record }) =>
    detailLine(
      sheet,
      line
        ? t('catalog.import.line', { line })
        : t('catalog.import.record', { record })
    );

  return (
    <Column gap="sm">
      <SectionTitle
        title={t('catalog.import.skipped', {
          number: format.number(skippedCount),
        })}
      />
      <Card flush>
        {skipped.map((skip, index) => (
          <ListRow
            key={index}
            title={placeOf(skip)}
            subtitle={t(`catalog.import.skips.${skip.reason}`, {
              value: skip.value,
              defaultValue: skip.message,
            })}
            lines={6}
          />
        ))}
      </Card>
      {skippedCount > skipped.length && (
        <Text variant="detail" color="muted">
          {t('catalog.import.moreSkipped', { number: skipped.length })}
        </Text>
      )}
    </Column>
  );
}
