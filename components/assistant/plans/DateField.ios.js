import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Column, SelectTrigger } from '@/components/ui';
import { useFormat, useLanguage } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { toCalendarDay, toLocalDate } from '@/lib/assistant/calendarDate';

export function DateField({ label, error, value, onChange, min, max }) {
  const format = useFormat();
  const language = useLanguage();
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);

  function toggle() {
    // The calendar opens on a day, and reports no tap on that one.
    if (!value) onChange(min);
    setOpen(!isOpen);
  }

  return (
    <Column>
      <SelectTrigger
        label={label}
        error={error}
        icon="event"
        text={value ? format.date(toLocalDate(value)) : undefined}
        onPress={toggle}
      />
      {isOpen && (
        <DateTimePicker
          display="inline"
          locale={language}
          themeVariant={colors.scheme}
          accentColor={colors.brand}
          value={toLocalDate(value || min)}
          minimumDate={toLocalDate(min)}
          maximumDate={toLocalDate(max)}
          onValueChange={(_event, date) => onChange(toCalendarDay(date))}
        />
      )}
    </Column>
  );
}
