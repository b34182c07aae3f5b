import websocket from '@fastify/websocket';
import { CLOSE_CODES } from '#domain/messaging.js';
import { SECOND } from '#domain/time.js';
import { attend } from '../live/attend.js';
import { Peer } from '../live/Peer.js';

// The longest message, with every character written as a JSON escape.
const MAX_FRAME_BYTES = 64 * 1024;

export async function socketRoutes(app, context) {
  let isDraining = false;

  await app.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      clientTracking: false,
      // The other subprotocol is the token, which must not be echoed.
      handleProtocols: (offered) => offered.has('bearer') && 'bearer',
    },
    // `ws` has already begun to close the socket, with the fitting code.
    errorHandler: (_error, socket) => socket.close(CLOSE_CODES.failed),
    async preClose() {
      isDraining = true;
      await context.chat.drain();
    },
  });

  // Any other route answers an upgrade as plain HTTP, and nothing else would end it.
  app.server.on('upgrade', (_request, stream) => {
    if (isDraining) stream.destroy();
    else stream.setTimeout(5 * SECOND, () => stream.destroy());
  });

  app.get('/ws', {
    websocket: true,
    schema: { summary: 'The live socket for messages, presence and banners' },
    handler(socket, request) {
      const peer = new Peer(socket, request, context.clock.now());
      if (isDraining) peer.close(CLOSE_CODES.goingAway);
      else attend(context, peer);
    },
  });
}
