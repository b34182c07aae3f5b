import { Button, IconButton, useIsCramped } from '@/components/ui';
import { PersonRow } from './PersonRow';
import { useConnectionActions } from './useConnectionActions';

// The width at which a name still fits beside each state's buttons.
const ROOM_NEEDED = { connected: 0, none: 280, requested: 300, incoming: 340 };

const asIcon = (action) => ({
  label: action['aria-label'],
  disabled: action.loading,
  needsNetwork: true,
  onPress: action.onPress,
});

function NextStep({ person, hasOwnLine }) {
  const { ask, accept, decline, withdraw, message } =
    useConnectionActions(person);

  if (person.state === 'connected') {
    return <IconButton icon="chat-bubble-outline" {...asIcon(message)} />;
  }
  if (person.state === 'requested') {
    return <Button compact variant="plain" icon="schedule" {...withdraw} />;
  }
  if (person.state === 'none') {
    return <Button compact variant="tonal" {...ask} />;
  }
  return (
    <>
      {hasOwnLine ? (
        <Button compact variant="plain" {...decline} />
      ) : (
        <IconButton icon="close" color="muted" {...asIcon(decline)} />
      )}
      <Button compact variant="tonal" {...accept} />
    </>
  );
}

/** A person with the next step beside them: connect, accept, withdraw or write. */
export function ConnectableRow(props) {
  const isCramped = useIsCramped(ROOM_NEEDED[props.person.state]);
  return (
    <PersonRow
      {...props}
      actionsBelow={isCramped}
      actions={<NextStep person={props.person} hasOwnLine={isCramped} />}
    />
  );
}
