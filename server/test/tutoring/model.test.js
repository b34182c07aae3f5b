import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HOUR } from '#domain/time.js';
import { settleDueBookings } from '#server/features/tutoring/rules/endings.js';
import { signUpMany } from '../support/client.js';
import { useServer } from '../support/useServer.js';
import { addSlot, addTutor, openSlotIds } from './support.js';

const server = await useServer({ env: { RATE_LIMITS: 'off' } });
const { clock } = server;
clock.freeze();
const tutor = await addTutor(server);
const students = await signUpMany(server, 2);

const isOpen = ({ state }) => state === 'requested' || state === 'confirmed';
const hoursTo = ({ slot }) => (slot.start - clock.now()) / HOUR;

// For each action: when the rules allow it, and what it changes.
const ACTIONS = {
  accept: [({ state }) => state === 'requested', { state: 'confirmed' }],
  decline: [({ state }) => state === 'requested', { state: 'declined' }],
  cancel: [(one) => isOpen(one) && hoursTo(one) > 12, { state: 'cancelled' }],
  review: [(one) => one.state === 'completed' && !one.rated, { rated: true }],
};

const isFree = (slot, bookings) =>
  slot.start > clock.now() &&
  !bookings.some((one) => one.slot === slot && isOpen(one));

async function request({ slots, bookings }, number) {
  const [slot, student] = [slots[number % 2], students[number >> 1]];
  const { status, body } = await student.post('/bookings', { slotId: slot.id });
  assert.equal(status, isFree(slot, bookings) ? 200 : 409);
  if (status === 200)
    bookings.push({ id: body.id, slot, student, state: 'requested' });
}

async function act({ bookings }, number, action) {
  const booking = bookings[number % bookings.length];
  if (!booking) return;
  const [isAllowed, change] = ACTIONS[action];
  const actor = ['accept', 'decline'].includes(action)
    ? tutor
    : booking.student;
  const { status } = await actor.post(`/bookings/${booking.id}/${action}`, {
    stars: 5,
  });
  const isRepeat = booking.state === change.state;
  assert.equal(status, isAllowed(booking) || isRepeat ? 200 : 409);
  if (isAllowed(booking)) Object.assign(booking, change);
}

function wait({ bookings }, number) {
  clock.advance([1, 2, 12, 14][number] * HOUR);
  for (const one of bookings) {
    if (one.state === 'requested' && hoursTo(one) <= 0) one.state = 'declined';
    if (one.state === 'confirmed' && hoursTo(one) <= -2)
      one.state = 'completed';
  }
}

const STEPS = { request, wait, job: () => settleDueBookings(server.context) };
const step = fc.tuple(
  fc.constantFrom(
    'request',
    'request',
    'wait',
    'wait',
    'job',
    'accept',
    ...Object.keys(ACTIONS)
  ),
  fc.nat(3)
);

test('any order of actions, hours and job runs follows the rules', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 15, maxLength: 40 }),
      async (steps) => {
        clock.advance(30 * HOUR);
        const world = { slots: [], bookings: [] };
        for (const hours of [14, 26]) {
          const start = clock.now() + hours * HOUR;
          world.slots.push({ ...(await addSlot(tutor, start)), start });
        }
        for (const [name, number] of steps) {
          await (STEPS[name] ?? act)(world, number, name);
          for (const { id, state } of world.bookings) {
            assert.equal((await tutor.ok.get(`/bookings/${id}`)).state, state);
          }
          const free = world.slots.filter((slot) =>
            isFree(slot, world.bookings)
          );
          assert.deepEqual(
            await openSlotIds(students[0], tutor),
            free.map(({ id }) => id)
          );
        }
      }
    ),
    { seed: 2027, numRuns: 15 }
  ));
