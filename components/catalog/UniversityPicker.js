import { useState } from 'react';
import { SelectTrigger } from '@/components/ui';
import { useAllUniversities } from '@/hooks/catalog/usePickerOptions';
import { useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { useSession } from '@/stores/session';
import { UniversitySheet } from './UniversitySheet';

/** An input whose value is a university's id. */
export function UniversityPicker({
  label,
  value,
  onChange,
  emirate,
  exclude,
  clearLabel,
  ...trigger
}) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const [isOpen, setOpen] = useState(false);
  // The user's own university has a name before the list has loaded.
  const own = useSession(({ user }) => user?.university);
  const known = useAllUniversities().data ?? (own ? [own] : []);
  const chosen = known.find(({ id }) => id === value);

  return (
    <>
      <SelectTrigger
        label={label ?? t('pickers.university')}
        text={chosen && localName(chosen.name, chosen.nameAr)}
        onPress={() => setOpen(true)}
        {...trigger}
      />
      <UniversitySheet
        open={isOpen}
        onClose={() => setOpen(false)}
        onPick={(university) => onChange(university?.id ?? null, university)}
        {...{ value, emirate, exclude, clearLabel }}
      />
    </>
  );
}
