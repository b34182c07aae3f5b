import { router } from 'expo-router';
import { useState } from 'react';
import {
  ActionSheet,
  IconButton,
  ListChoice,
  PagedList,
  ScreenHeader,
} from '@/components/ui';
import { ENTRY_TYPES } from '@/domain/catalog';
import { useSearch } from '@/hooks/search/useSearch';
import { useTypedSearch } from '@/hooks/search/useTypedSearch';
import { useTranslation } from '@/hooks/useTranslation';
import { useUrlChoice } from '@/hooks/useUrlChoice';
import { editHref } from '@/lib/catalog/links';
import { ListSearch } from '../lists/ListSearch';
import { ENTRY_ICONS, EntryRow } from './EntryRow';
import { DuplicateQueue, RestrictedList, StudentQueue } from './QueueLists';

const LISTS = {
  addition: StudentQueue,
  correction: StudentQueue,
  duplicate: DuplicateQueue,
  restricted: RestrictedList,
};
const KINDS = Object.keys(LISTS);

export function CatalogAdminScreen() {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const { q, field } = useTypedSearch();
  const matches = useSearch({ q });
  const add = { label: t('catalog.add.any'), onPress: () => setAdding(true) };

  return (
    <>
      <ScreenHeader
        title={t('catalog.title')}
        actions={<IconButton icon="add" {...add} />}
      />
      <ListSearch label={t('catalog.findToEdit')} {...field} />
      {q ? (
        <PagedList
          query={matches}
          empty={{
            icon: 'search-off',
            title: t('catalog.lists.noMatch'),
            action: add,
          }}
          renderItem={(entry) => <EntryRow entry={entry} />}
        />
      ) : (
        <Queues />
      )}
      <ActionSheet
        open={isAdding}
        onClose={() => setAdding(false)}
        title={add.label}
        actions={ENTRY_TYPES.map((type) => ({
          label: t(`catalog.types.${type}`),
          icon: ENTRY_ICONS[type],
          onPress: () => router.push(editHref(type)),
        }))}
      />
    </>
  );
}

function Queues() {
  const { t } = useTranslation();
  const [shown, show] = useUrlChoice('show', KINDS);
  const List = LISTS[shown];

  return (
    <>
      <ListChoice
        label={t('catalog.title')}
        options={KINDS.map((value) => ({
          value,
          label: t(`catalog.queue.${value}.name`),
        }))}
        evenFrom={390}
        value={shown}
        onChange={show}
      />
      <List key={shown} kind={shown} />
    </>
  );
}
