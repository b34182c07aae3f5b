import { StyleSheet } from 'react-native';
import { TARGET } from '@/constants/layout';
import { STARS } from '@/domain/ratings';
import { useTranslation } from '@/hooks/useTranslation';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `words` names each of the five values. `neutral` is for scales where high is not good. */
export function StarInput({
  label,
  hint,
  error,
  value,
  onChange,
  words,
  neutral,
  ref,
}) {
  const { t } = useTranslation();
  const litColor = neutral ? 'muted' : 'star';

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap>
        <Row
          role="radiogroup"
          aria-label={label}
          gap="none"
          style={styles.stars}
        >
          {STARS.map((star) => (
            <Touchable
              key={star}
              ref={star === 1 ? ref : undefined}
              role="radio"
              aria-checked={star === value}
              aria-label={[t('ui.stars', { count: star }), words?.[star - 1]]
                .filter(Boolean)
                .join(', ')}
              onPress={() => onChange(star)}
              style={styles.star}
            >
              <Icon
                name={star <= value ? 'star' : 'star-border'}
                size={34}
                color={star <= value ? litColor : 'muted'}
              />
            </Touchable>
          ))}
        </Row>
        <Text variant="label" color="muted">
          {words?.[value - 1]}
        </Text>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stars: { marginStart: -6 },
  star: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
