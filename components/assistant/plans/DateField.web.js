import { FieldFrame } from '@/components/ui';
import { RADIUS, SPACE, TYPE } from '@/constants/layout';
import { useColors } from '@/hooks/useTheme';

export function DateField({ label, error, value, onChange, min, max, ref }) {
  const colors = useColors();

  return (
    <FieldFrame label={label} error={error}>
      <input
        {...{ ref, value, min, max }}
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChange={(event) => onChange(event.target.value)}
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
    </FieldFrame>
  );
}
