import { Badge, Card, Column, Icon, Row, Text } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useFormat } from '@/hooks/useLocale';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

export function TierCard({ offer, selected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const me = useMe();
  const { tier, dailyMessages, price } = offer;
  const isCurrent = tier === me.tier;
  const benefits = [
    t(`billing.recordings.${tier}`),
    dailyMessages === null
      ? t('billing.unlimited')
      : t('billing.messages', { count: dailyMessages }),
  ];

  return (
    <Card
      {...(onPress && { role: 'radio', 'aria-checked': selected, onPress })}
      style={[styles.card, selected && styles.selected]}
    >
      <Row>
        <Row grow wrap>
          <Text variant="title">{t(`billing.tiers.${tier}`)}</Text>
          {isCurrent && <Badge tone="brand" label={t('billing.current')} />}
        </Row>
        {price && <Text variant="heading">{price}</Text>}
        {onPress && (
          <Icon
            name={selected ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={selected ? 'brand' : 'muted'}
          />
        )}
      </Row>
      {isCurrent && (
        <Text variant="detail" color="muted">
          {t('billing.until', { date: format.date(me.tierExpiresAt) })}
        </Text>
      )}
      {benefits.map((benefit) => (
        <Row key={benefit}>
          <Icon name="check" size={20} color="brand" />
          <Column grow>
            <Text>{benefit}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderWidth: 2, borderColor: colors.border, boxShadow: [] },
  selected: { borderColor: colors.brand },
}));
