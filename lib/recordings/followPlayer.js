/**
 * Calls `listener` every so many `seconds`, and on play and pause. It uses the
 * player's own clock, since Android stops JavaScript's timers in full screen.
 */
export function followPlayer(player, seconds, listener) {
  player.timeUpdateEventInterval = seconds;
  const subscriptions = ['timeUpdate', 'playingChange'].map((event) =>
    player.addListener(event, listener)
  );
  return { remove: () => subscriptions.forEach((one) => one.remove()) };
}
