import { Button, ButtonRow, Card, Column, Notice, Text } from '@/components/ui';
import { useBlock } from '@/hooks/connections/useBlock';
import { useTranslation } from '@/hooks/useTranslation';
import { useConnectionActions } from '../useConnectionActions';

/** Two buttons side by side, of which only the first may be filled. */
function ButtonPair({ first, second }) {
  return <ButtonRow buttons={[first, { variant: 'tonal', ...second }]} />;
}

export function PersonActions({ person }) {
  const { t } = useTranslation();
  const actions = useConnectionActions(person);
  const blocking = useBlock();
  const message = { ...actions.message, icon: 'chat-bubble-outline' };

  if (person.blocked) {
    const undo = {
      label: t('people.block.undo'),
      loading: blocking.isPending,
      needsNetwork: true,
      onPress: () => blocking.unblock(person),
    };
    return (
      <Notice icon="block" message={t('people.block.notice')} action={undo} />
    );
  }
  if (person.state === 'incoming') {
    return (
      <Column gap="md">
        <Card>
          <Text center>{t('people.asked', { name: person.displayName })}</Text>
          <ButtonPair first={actions.accept} second={actions.decline} />
        </Card>
        <Button variant="tonal" {...message} />
      </Column>
    );
  }

  const [first, second] = {
    none: [{ ...actions.ask, icon: 'person-add-alt' }, message],
    requested: [
      { ...actions.withdraw, icon: 'schedule', variant: 'tonal' },
      message,
    ],
    connected: [message, { ...actions.remove, icon: 'check' }],
  }[person.state];
  return <ButtonPair first={first} second={second} />;
}
