const warn = (event) => event.preventDefault();

/**
 * Asks before the browser's own Back or reload leaves the page, since neither
 * passes the navigator's guard. Returns the function that lets go.
 */
export function holdPage(ask) {
  const { navigation } = window;

  async function holdBack(event) {
    const { userInitiated, cancelable, navigationType, destination } = event;
    const isBack =
      navigationType === 'traverse' &&
      destination.index < navigation.currentEntry.index;
    if (!isBack || !userInitiated || !cancelable) return;
    event.preventDefault();
    if (await ask()) navigation.traverseTo(destination.key);
  }

  navigation?.addEventListener('navigate', holdBack);
  window.addEventListener('beforeunload', warn);
  return () => {
    navigation?.removeEventListener('navigate', holdBack);
    window.removeEventListener('beforeunload', warn);
  };
}
