import { SECOND } from '#domain/time.js';
import { startChat } from './live/chat.js';
import { createViewers } from './live/viewers.js';
import { conversationRoutes } from './routes/conversations.js';
import { pushRoutes } from './routes/push.js';
import { socketRoutes } from './routes/socket.js';
import { createLocalNotifier } from './rules/notify.js';
import { eraseMessages, exportMessages } from './rules/ownData.js';
import {
  hideFromBlocked,
  hideIfAsked,
  hideSuspended,
} from './rules/presence.js';

function sweep({ chat, viewers }) {
  chat.peers.dropSilent();
  viewers.dropLapsed();
}

export default {
  routes: [conversationRoutes, pushRoutes, socketRoutes],
  hooks: {
    'account.deleting': eraseMessages,
    'account.exporting': exportMessages,
    'profile.saved': hideIfAsked,
    'user.blocking': hideFromBlocked,
    'user.suspending': hideSuspended,
  },
  jobs: [{ every: 15 * SECOND, run: sweep }],
  start: (context) => ({
    notifier: context.notifier ?? createLocalNotifier(context.log),
    viewers: createViewers(context),
    chat: startChat(context),
  }),
};
