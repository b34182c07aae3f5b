import { Button, PagedList, ScreenHeader, useIsCramped } from '@/components/ui';
import { useBlock, useBlocked } from '@/hooks/connections/useBlock';
import { useTranslation } from '@/hooks/useTranslation';
import { PersonRow } from './PersonRow';

export function BlockedScreen() {
  const { t } = useTranslation();
  const blocked = useBlocked();
  const { unblock } = useBlock();
  const isCramped = useIsCramped();

  const renderPerson = (person) => (
    <PersonRow
      person={person}
      actionsBelow={isCramped}
      actions={
        <Button
          compact
          needsNetwork
          variant="tonal"
          label={t('people.block.undo')}
          aria-label={t('people.block.undoSpoken', {
            name: person.displayName,
          })}
          onPress={() => unblock(person)}
        />
      }
    />
  );

  return (
    <>
      <ScreenHeader title={t('people.block.title')} />
      <PagedList
        query={blocked}
        renderItem={renderPerson}
        empty={{
          icon: 'block',
          title: t('people.block.none'),
          message: t('people.block.hint'),
        }}
      />
    </>
  );
}
