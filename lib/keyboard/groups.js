const GROUP = '[role=radiogroup], [role=tablist], [data-keys=upwards]';
const MEMBER = '[role=radio], [role=tab], [data-keys=member]';
const CHOSEN = '[aria-checked=true], [aria-selected=true]';

/** Props for an inverted list, and for the control in each row that the arrow keys visit. */
export const UPWARD_GROUP = { dataSet: { keys: 'upwards' } };
export const GROUP_MEMBER = { dataSet: { keys: 'member' } };

function membersOf(group) {
  const members = [...group.querySelectorAll(MEMBER)].filter(
    (member) => !member.matches('[aria-disabled=true]')
  );
  return group.dataset.keys === 'upwards' ? members.reverse() : members;
}

// In a list, the links of a member's row come and go with it.
function controlsOf(member) {
  const row = member.closest('[data-keys=upwards] > * > *');
  return row ? [...row.querySelectorAll('a, button')] : [member];
}

/** Tab enters a group at its chosen member, and then leaves it. */
export function leaveOneStopPerGroup(page) {
  for (const group of page.querySelectorAll(GROUP)) {
    const members = membersOf(group);
    const stop =
      members.find((member) =>
        controlsOf(member).includes(page.activeElement)
      ) ??
      members.find((member) => member.matches(CHOSEN)) ??
      members[0];
    for (const member of members) {
      for (const control of controlsOf(member))
        control.tabIndex = member === stop ? 0 : -1;
    }
  }
}

function memberFor(key, group, current) {
  const members = membersOf(group);
  const place = members.indexOf(current);
  if (group.dataset.keys === 'upwards')
    return members[{ ArrowUp: place + 1, ArrowDown: place - 1, End: 0 }[key]];

  const rightwards = getComputedStyle(group).direction === 'rtl' ? -1 : 1;
  const wanted = {
    ArrowDown: place + 1,
    ArrowUp: place - 1,
    ArrowRight: place + rightwards,
    ArrowLeft: place - rightwards,
    Home: 0,
    End: -1,
  }[key];
  return wanted === undefined ? null : members.at(wanted % members.length);
}

/** Arrows choose among radios. Tabs, and options that close their sheet, wait for Enter or Space. */
export function moveInGroup(event) {
  const { key, target } = event;
  if (!target.matches(MEMBER)) return;
  if (key === ' ' && target.matches('[role=tab]')) {
    event.preventDefault();
    return target.click();
  }
  const group = target.closest(`${GROUP}, [role=dialog]`);
  const member = group && memberFor(key, group, target);
  if (!member) return;
  event.preventDefault();
  member.focus();
  if (group.matches('[role=radiogroup]')) member.click();
}
