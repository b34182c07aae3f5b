import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { transaction } from '#server/db/transaction.js';
import { newId } from '#server/support/ids.js';
import { keepFact, readFact } from '#server/support/installation.js';
import { onInstallation } from '../faults/recount.js';
import { useServer } from '../support/useServer.js';

const { context, env } = await useServer();

const plan = fc.record({
  ending: fc.constantFrom('commit', 'commit', 'throw', 'break a constraint'),
  pauses: fc.boolean(),
});

test('of transactions that run together, exactly those reported done are stored and announced', () =>
  onInstallation(env, async (elsewhere) => {
    const announced = new Set();
    context.bus.subscribe('test.stored', (key) => announced.add(key));

    async function carryOut({ ending, pauses }) {
      const key = newId();
      const isDone = await transaction(context, async (tx) => {
        await keepFact(tx.db, key, 'stored');
        tx.bus.publish('test.stored', key);
        if (pauses) await sleep(1);
        if (ending === 'throw') throw new Error('Refused');
        if (ending !== 'commit')
          await tx.db
            .insertInto('installation')
            .values({ key, value: '' })
            .execute();
        return true;
      }).catch(() => false);

      assert.equal(isDone, ending === 'commit');
      assert.equal((await readFact(elsewhere.db, key)) === 'stored', isDone);
      assert.equal(announced.has(key), isDone);
    }

    await fc.assert(
      fc.asyncProperty(
        fc.array(plan, { maxLength: 8 }),
        async (plans) => void (await Promise.all(plans.map(carryOut)))
      ),
      { seed: 7, numRuns: 60 }
    );
  }));

test('a read does not wait for an open transaction, and does not see it', async () => {
  await transaction(context, async (tx) => {
    await keepFact(tx.db, 'pending', 'yes');
    assert.equal(await readFact(context.db, 'pending'), undefined);
  });
  assert.equal(await readFact(context.db, 'pending'), 'yes');
});
