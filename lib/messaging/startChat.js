import { AppState } from 'react-native';
import { api } from '@/lib/api';
import { noteServerDate, serverNow } from '@/lib/api/clock';
import { API_URL } from '@/lib/api/urls';
import { isOnline, onConnectivityChange } from '@/lib/query/connectivity';
import {
  useChatClient,
  useChatState,
  useOutbox,
  useSavedChats,
} from '@/stores/chat';
import { onSessionEnd } from '@/stores/session';
import { createChatClient } from './client';
import { openSocket } from './openSocket';
import { emitServerEvent, onServerEvent } from './serverEvents';

const SOCKET_URL = `${API_URL.replace(/^http/, 'ws')}/ws`;

const clock = {
  now: serverNow,
  setTimeout: (call, delay) => setTimeout(call, delay),
  clearTimeout: (handle) => clearTimeout(handle),
};

/** Runs chat on this device until the session ends. Returns a function that stops it. */
export function startChat(token) {
  const client = createChatClient({
    api,
    clock,
    random: Math.random,
    openSocket: () => openSocket(SOCKET_URL, token),
    stores: { live: useChatState, saved: useSavedChats, outbox: useOutbox },
    onEvent: emitServerEvent,
  });
  const follow = (state) => client.setForeground(state !== 'background');
  const appState = AppState.addEventListener('change', follow);
  const endings = [
    () => appState.remove(),
    onConnectivityChange(client.setOnline),
    onServerEvent('heartbeat', ({ now }) => noteServerDate(now)),
    // At once, so that nothing is written after the account's data is erased.
    onSessionEnd(stop),
    client.stop,
    () => useChatClient.setState({ client: null }),
  ];

  function stop() {
    endings.splice(0).forEach((end) => end());
  }

  follow(AppState.currentState);
  client.setOnline(isOnline());
  useChatClient.setState({ client });
  return stop;
}
