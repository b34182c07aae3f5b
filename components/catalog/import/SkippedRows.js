import { Card, Column, ListRow, SectionTitle, Text } from '@/components/ui';
import { usePlaceLine } from '@/hooks/catalog/usePlaceLine';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';

export function SkippedRows({ report: { skipped, skippedCount } }) {
  const { t } = useTranslation();
  const placeLine = usePlaceLine();
  const format = useFormat();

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
            title={placeLine(skip)}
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
