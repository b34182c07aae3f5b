import { authenticate } from '#server/features/accounts/rules/sessions.js';
import { ApiError } from '#server/support/errors.js';

const BEARER_HEADER = /^Bearer (\S+)$/i;
// A browser's WebSocket can set no header but its subprotocols.
const BEARER_PROTOCOL = /^bearer, *(\S+)$/;

const tokenOf = (headers) =>
  (BEARER_HEADER.exec(headers.authorization) ??
    BEARER_PROTOCOL.exec(headers['sec-websocket-protocol']))?.[1];

/**
 * Sets `request.user`. Each route needs a session unless its config says
 * `access: 'public'`. `access: 'admin'` needs that role, and `access: 'account'`
 * also lets a suspended user in.
 */
export function requireSession(api, context) {
  api.decorateRequest('user', null);

  async function check(request, access) {
    const token = tokenOf(request.headers);
    const user = token && (await authenticate(context, token));
    if (!user) throw new ApiError(401, 'signed_out', 'Sign in to continue.');
    if (user.suspendedAt !== null && access !== 'account') {
      throw new ApiError(
        403,
        'account_suspended',
        'This account is suspended.'
      );
    }
    if (access === 'admin' && user.role !== 'admin') {
      throw new ApiError(403, 'admins_only', 'Only moderators can do this.');
    }
    request.user = user;
  }

  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (access === 'public') return;
    route.onRequest = [
      (request) => check(request, access),
      route.onRequest ?? [],
    ].flat();
  });
}
