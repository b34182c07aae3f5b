import { useState } from 'react';
import { OptionRow } from './OptionRow';
import { SelectTrigger } from './SelectTrigger';
import { Sheet } from './Sheet';

/** One of `options`, chosen in a sheet. `clearLabel` adds a first row that gives null. */
export function Select({ options, value, onChange, clearLabel, ...trigger }) {
  const [isOpen, setOpen] = useState(false);
  const rows = clearLabel
    ? [{ value: null, label: clearLabel }, ...options]
    : options;

  function choose(option) {
    setOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <SelectTrigger
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
        {...trigger}
      />
      <Sheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title={trigger.label}
        flush
      >
        {rows.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.hint}
            selected={option.value === (value ?? null)}
            onPress={() => choose(option)}
          />
        ))}
      </Sheet>
    </>
  );
}
