import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Icon, Row, Text } from '@/components/ui';
import { createStyles } from '@/hooks/useTheme';

export function TierCard({ offer, isCurrent, selected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tier, dailyMessages, price } = offer;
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
