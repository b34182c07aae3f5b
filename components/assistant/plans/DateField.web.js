import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, Icon, Row, Text } from '@/components/ui';
import { RADIUS, SPACE, TYPE } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { toLocalDate } from '@/lib/assistant/calendarDate';

// A browser words a date in its own language and order, so the app's wording
// covers that, except while the day is being typed.
export function DateField({ label, error, value, onChange, min, max, ref }) {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const [isTyping, setTyping] = useState(false);
  const isOffered = value >= min && value <= max;

  return (
    <FieldFrame label={label} error={error}>
      <View>
        <input
          {...{ ref, value, min, max }}
          type="date"
          aria-label={label}
          aria-invalid={Boolean(error)}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.target.showPicker?.()}
          onKeyUp={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          style={{
            minHeight: 48,
            boxSizing: 'border-box',
            paddingInline: SPACE.md,
            border: `2px solid ${error ? colors.danger : colors.fill}`,
            borderRadius: RADIUS.md,
            outlineColor: colors.brand,
            font: `${TYPE.body.fontSize}px system-ui, sans-serif`,
            color: colors.text,
            colorScheme: colors.scheme,
            backgroundColor: colors.fill,
          }}
        />
        {!isTyping && (isOffered || !value) && (
          <Row
            aria-hidden
            between
            style={[styles.cover, { backgroundColor: colors.fill }]}
          >
            <Text color={value ? 'text' : 'muted'}>
              {value ? format.date(toLocalDate(value)) : t('common.choose')}
            </Text>
            <Icon name="event" color="muted" />
          </Row>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: SPACE.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.sm,
    pointerEvents: 'none',
  },
});
