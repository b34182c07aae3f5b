import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '@/components/ui';
import { TONES } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { useMeta } from '@/hooks/accounts/useMeta';
import { useOnline } from '@/hooks/useOnline';
import { useColors } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** The "Sample data" and "Offline" lines under every header. */
export function StatusStrips() {
  const { t } = useTranslation();
  const { demo } = useMeta();
  const isOnline = useOnline();

  return (
    <>
      {demo && (
        <Strip icon="science" tone={TONES.neutral} label={t('ui.sampleData')} />
      )}
      {!isOnline && (
        <Strip icon="cloud-off" tone={TONES.warning} label={t('ui.offline')} />
      )}
    </>
  );
}

function Strip({ icon, tone, label }) {
  const colors = useColors();
  return (
    <Row
      role="status"
      gap="xs"
      style={[styles.strip, { backgroundColor: colors[tone.ground] }]}
    >
      <Icon name={icon} size={14} color={tone.ink} />
      <Text variant="caption" color={tone.ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingVertical: SPACE.xs },
});
