import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '#server/demo/random.js';
import { historyOf } from '../messaging/support.js';
import { createClient, signUp } from '../support/client.js';
import { readAll } from '../support/lists.js';
import { WRITES } from './writes.js';

async function addCampus(site) {
  const users = await Promise.all(
    Array.from({ length: 6 }, () => signUp(site))
  );
  const { universityId } = users[0].user;
  const course = await users[0].ok.post('/courses', {
    universityId,
    code: 'MTH 110',
    title: 'Calculus I',
  });
  const professors = [];
  for (const name of ['Huda Al-Tarifi', 'Tariq Benmoor']) {
    professors.push(
      await users[0].ok.post('/professors', { universityId, name })
    );
  }

  const students = [];
  for (const [index, user] of users.entries()) {
    const partner = users[index ^ 1];
    const { id } = await user.ok.post('/conversations', { userId: partner.id });
    // `possible` maps each thing that they write to the values that it may hold now.
    students.push({
      ...user,
      conversationId: id,
      acknowledged: [],
      possible: new Map(),
    });
  }
  return { site, course, professors, students };
}

async function verifyStudent({ site, professors }, student) {
  const client = createClient(site, student.token);
  const me = await client.ok.get('/me');
  const reviews = await readAll(client, '/me/reviews');
  const stored = new Map([
    ['bio', me.bio],
    ...professors.map(({ id }) => [
      id,
      reviews.find((review) => review.professorId === id)?.text ?? null,
    ]),
  ]);
  for (const [key, values] of student.possible) {
    assert.ok(
      values.has(stored.get(key)),
      `${key} holds ${stored.get(key)}, not one of ${[...values]}`
    );
  }
  if (me.avatarUrl)
    assert.equal((await fetch(site.url + me.avatarUrl)).status, 200);

  const sent = (await historyOf(client, student.conversationId))
    .filter(({ senderId }) => senderId === student.id)
    .map(({ text }) => text);
  const acknowledged = new Set(student.acknowledged);
  assert.equal(new Set(sent).size, sent.length, 'no message is doubled');
  assert.deepEqual(
    sent.filter((text) => acknowledged.has(text)),
    student.acknowledged
  );
}

/**
 * Six students who review, vote, chat and edit without pause against `site.url`,
 * which may change or die under them, and who remember what was acknowledged.
 */
export async function startWorkload(site) {
  const campus = await addCampus(site);
  const tally = { done: 0, failures: [] };
  let running = true;

  const loops = campus.students.map(async (student, index) => {
    const random = createRandom(index + 1);
    for (let turn = 0; running; turn++) {
      try {
        await random.pick(WRITES)({
          ...campus,
          student,
          random,
          label: `${index}-${turn}`,
        });
        tally.done++;
      } catch (error) {
        tally.failures.push(error);
        await sleep(20);
      }
    }
    student.live?.socket.terminate();
  });

  async function stop() {
    running = false;
    await Promise.all(loops);
  }

  return {
    stop,
    /** The codes of the server's refusals so far. A dropped connection has none. */
    refusals: () =>
      new Set(tally.failures.map(({ refusal }) => refusal).filter(Boolean)),

    /** Resolves once `count` more writes have been acknowledged. */
    async progress(count) {
      const goal = tally.done + count;
      const patience = tally.failures.length + 6000;
      while (tally.done < goal) {
        if (tally.failures.length > patience) throw tally.failures.at(-1);
        await sleep(2);
      }
    },

    /** Stops, and checks that everything acknowledged is there. */
    async verify() {
      await stop();
      for (const student of campus.students)
        await verifyStudent(campus, student);
    },
  };
}
