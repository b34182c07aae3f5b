import { authenticate } from '#server/features/accounts/rules/sessions.js';
import { ApiError } from '#server/support/errors.js';

const BEARER_HEADER = /^Bearer (\S+)$/i;
// A browser's WebSocket can set no header but its subprotocols.
const BEARER_PROTOCOL = /^bearer, *(\S+)$/;

const tokenOf = (headers) =>
  (BEARER_HEADER.exec(headers.authorization) ??
    BEARER_PROTOCOL.exec(headers['sec-websocket-protocol']))?.[1];

function onPrivateRoutes(api, hookFor) {
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (access !== 'public')
      route.onRequest = [route.onRequest ?? [], hookFor(access)].flat();
  });
}

/** Sets `request.user`, unless the route's config says `access: 'public'`. */
export function identifyUser(api, context) {
  api.decorateRequest('user', null);
  onPrivateRoutes(api, () => async (request) => {
    const token = tokenOf(request.headers);
    request.user = (token && (await authenticate(context, token))) ?? null;
  });
}

function refusalOf(user, access) {
  if (!user) return new ApiError(401, 'signed_out', 'Sign in to continue.');
  if (user.suspendedAt !== null && access !== 'account')
    return new ApiError(403, 'account_suspended', 'This account is suspended.');
  if (access === 'admin' && user.role !== 'admin')
    return new ApiError(403, 'admins_only', 'Only moderators can do this.');
}

/**
 * Each route that is not public needs a session. `access: 'admin'` needs that
 * role, and `access: 'account'` also lets a suspended user in.
 */
export const requireSession = (api) =>
  onPrivateRoutes(
    api,
    (access) => (request, _reply, done) => done(refusalOf(request.user, access))
  );
