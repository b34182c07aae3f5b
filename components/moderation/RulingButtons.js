import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import { DECISIONS } from '@/domain/reviews';

const LOOKS = {
  approve: { icon: 'check', variant: 'tonal' },
  hide: { icon: 'visibility-off', variant: 'danger' },
};

/** Approve and Hide, for one review or, with a `count`, for those selected. */
export function RulingButtons({ count, disabled, onRule }) {
  const { t } = useTranslation();

  return (
    <Row>
      {DECISIONS.map((decision) => (
        <Button
          key={decision}
          {...LOOKS[decision]}
          needsNetwork
          compact={!count}
          label={t(
            `moderation.${count ? 'ruleSelected' : 'rule'}.${decision}`,
            { selected: count }
          )}
          disabled={disabled}
          onPress={() => onRule(decision)}
          style={styles.half}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
