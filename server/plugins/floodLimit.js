import rateLimit from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '#domain/time.js';
import { tooOften } from '#server/support/limits.js';

const PER_ACCOUNT = 3000;
// A whole campus shares one address.
const PER_ADDRESS = 20_000;
const SHARE_EVERY = 100;

/** Counts in memory, and tells the other processes of each hundred requests. */
const storeFor = ({ bus, clock }) =>
  class SharedCounts {
    #counts = new LRUCache({ max: 100_000 });

    constructor() {
      bus.subscribe('flood.counted', (key, isOwn) => {
        if (!isOwn) this.#countOf(key).elsewhere += SHARE_EVERY;
      });
    }

    #countOf(key) {
      const now = clock.now();
      let count = this.#counts.get(key);
      if (!count || count.resetsAt <= now) {
        count = { here: 0, elsewhere: 0, resetsAt: now + MINUTE };
        this.#counts.set(key, count);
      }
      return count;
    }

    incr(key, done) {
      const count = this.#countOf(key);
      if (++count.here % SHARE_EVERY === 0)
        bus.publish('flood.counted', key, true);
      done(null, {
        current: count.here + count.elsewhere,
        ttl: count.resetsAt - clock.now(),
      });
    }

    child() {
      return this;
    }
  };

/** The ceiling on requests of any kind. A route opts out with `rateLimit: false`. */
export async function limitFloods(api, context) {
  if (!context.config.rateLimits) return;
  await api.register(rateLimit, {
    store: storeFor(context),
    timeWindow: MINUTE,
    max: (request) => (request.user ? PER_ACCOUNT : PER_ADDRESS),
    keyGenerator: (request) =>
      request.user?.id ?? String(request.ip).slice(0, 64),
    errorResponseBuilder: (_request, { ttl }) => tooOften(ttl),
  });
}
