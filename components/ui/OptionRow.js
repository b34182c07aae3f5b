import { Icon } from './Icon';
import { ListRow } from './ListRow';

const MARKS = {
  radio: ['radio-button-unchecked', 'radio-button-checked'],
  checkbox: ['check-box-outline-blank', 'check-box'],
};

/** A row that is chosen or not: one of several, or with `multiple` any of them. */
export function OptionRow({ selected, multiple, ...props }) {
  const role = multiple ? 'checkbox' : 'radio';
  const mark = MARKS[role][selected ? 1 : 0];

  return (
    <ListRow
      role={role}
      aria-checked={Boolean(selected)}
      trailing={
        <Icon name={mark} size={24} color={selected ? 'brand' : 'muted'} />
      }
      {...props}
    />
  );
}
