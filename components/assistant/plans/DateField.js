import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { SelectTrigger } from '@/components/ui';
import { useFormat } from '@/hooks/useLocale';
import { toCalendarDay, toLocalDate } from '@/lib/assistant/calendarDate';

/** An input for a day from `min` to `max`, all as `YYYY-MM-DD`. */
export function DateField({ label, error, value, onChange, min, max }) {
  const format = useFormat();
  const open = () =>
    DateTimePickerAndroid.open({
      value: toLocalDate(value || min),
      minimumDate: toLocalDate(min),
      maximumDate: toLocalDate(max),
      onValueChange: (_event, date) => onChange(toCalendarDay(date)),
    });

  return (
    <SelectTrigger
      label={label}
      error={error}
      icon="event"
      text={value ? format.date(toLocalDate(value)) : undefined}
      onPress={open}
    />
  );
}
