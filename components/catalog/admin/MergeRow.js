import { useState } from 'react';
import { ListRow, Sheet, SheetList } from '@/components/ui';
import { useConfirmedMerge } from '@/hooks/catalog/useConfirmedMerge';
import { useSearch } from '@/hooks/search/useSearch';
import { useDebounced } from '@/hooks/useDebounced';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { afterSheetCloses } from '@/lib/device/afterSheetCloses';
import { ListSearch } from '../lists/ListSearch';
import { EntryRow } from './EntryRow';

export function MergeRow({ type, record }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const mergeInto = useConfirmedMerge(type);

  function pick(into) {
    setOpen(false);
    afterSheetCloses(() => mergeInto(record, into));
  }

  return (
    <>
      <ListRow
        icon="call-merge"
        title={t('catalog.merge.into')}
        subtitle={t('catalog.merge.about')}
        disabled={!useOnline()}
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        open={isOpen}
        onClose={() => setOpen(false)}
        title={t('catalog.merge.whichStays')}
      >
        <Candidates type={type} record={record} onPick={pick} />
      </Sheet>
    </>
  );
}

function Candidates({ type, record, onPick }) {
  const { t } = useTranslation();
  // A surname or a title finds the likely doubles before anything is typed.
  const suggested = record.title ?? record.name.split(' ').at(-1);
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || suggested;
  const matches = useSearch({ type, universityId: record.universityId, q });

  return (
    <>
      <ListSearch
        label={t('catalog.merge.search')}
        value={typed}
        onChange={setTyped}
      />
      <SheetList
        query={matches}
        items={matches.data?.items.filter(({ id }) => id !== record.id)}
        empty={{
          icon: 'search-off',
          title: t('catalog.lists.noMatch'),
          message: t('catalog.merge.sameUniversity'),
        }}
        renderItem={(entry) => (
          <EntryRow entry={entry} onPress={() => onPick(entry)} />
        )}
      />
    </>
  );
}
