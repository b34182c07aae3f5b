import { useState } from 'react';
import {
  Column,
  OptionRow,
  SearchField,
  Sheet,
  SheetList,
} from '@/components/ui';
import { useAllUniversities } from '@/hooks/catalog/usePickerOptions';
import { useLanguage, useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { filterUniversities } from '@/lib/catalog/filterUniversities';

export function UniversitySheet({ open, onClose, onPick, ...choices }) {
  const { t } = useTranslation();

  function pick(university) {
    onClose();
    onPick(university);
  }

  return (
    <Sheet
      tall
      open={open}
      onClose={onClose}
      title={t('pickers.chooseUniversity')}
    >
      <UniversityChoices onPick={pick} {...choices} />
    </Sheet>
  );
}

function UniversityChoices({
  value,
  emirate,
  exclude = [],
  clearLabel,
  onPick,
}) {
  const { t } = useTranslation();
  const localName = useLocalName();
  const alphabet = new Intl.Collator(useLanguage());
  const [typed, setTyped] = useState('');
  const universities = useAllUniversities();
  const offered = (universities.data ?? []).filter(
    (university) =>
      !exclude.includes(university.id) &&
      (!emirate || university.emirate === emirate)
  );
  const nameOf = ({ name, nameAr }) => localName(name, nameAr);
  const nameEmirate = (name) => t(`emirates.${name}`);
  // The shorter a matching name, the more of it was typed.
  const byLength = (a, b) => nameOf(a).length - nameOf(b).length;
  const byName = (a, b) => alphabet.compare(nameOf(a), nameOf(b));
  offered.sort(typed.trim() ? byLength : byName);

  return (
    <>
      <Column padded>
        <SearchField
          label={t('pickers.searchUniversities')}
          value={typed}
          onChange={setTyped}
        />
      </Column>
      <SheetList
        query={universities}
        items={filterUniversities(offered, typed, nameEmirate)}
        header={
          clearLabel && !typed ? (
            <OptionRow
              title={clearLabel}
              selected={!value}
              onPress={() => onPick(null)}
            />
          ) : null
        }
        empty={{
          icon: 'search-off',
          title: t('pickers.noUniversity'),
          message: t('pickers.noUniversityHint'),
        }}
        renderItem={(university) => (
          <OptionRow
            title={nameOf(university)}
            subtitle={nameEmirate(university.emirate)}
            selected={university.id === value}
            onPress={() => onPick(university)}
          />
        )}
      />
    </>
  );
}
