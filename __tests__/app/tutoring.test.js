import {
  answerDialog,
  fireEvent,
  listOf,
  openApp,
  press,
  refusal,
  screen,
  student,
  university,
  waitFor,
} from '../support';

const start = '2099-03-10T12:00:00.000Z';
const slot = {
  id: 's1',
  tutorId: 'lama',
  start,
  durationMin: 90,
  booked: false,
};
const tutor = {
  id: 'lama',
  displayName: 'Lama Qassab',
  avatarUrl: null,
  universityId: university.id,
  universityName: university.name,
  bio: 'I explain with many small examples.',
  hourlyRateAed: 75,
  subjects: student.courses,
  status: 'verified',
  verified: true,
  ratingAvg: 4.3,
  reviewCount: 3,
};
const booking = {
  ...slot,
  id: 'b1',
  role: 'student',
  other: tutor,
  hourlyRateAed: 75,
  state: 'requested',
  canCancel: true,
};

const answers = {
  'GET /tutors': listOf([tutor]),
  'GET /tutors/lama': { ...tutor, slots: [slot], reviews: listOf([]) },
  'GET /bookings': listOf([booking]),
  'GET /bookings/b1': booking,
};

const sent = (app, route) =>
  app.requests.find((request) => request.route === route);

test('a slot is picked in Gulf time and requested', async () => {
  const app = await openApp('/tutors', {
    answers: { ...answers, 'POST /bookings': booking },
  });
  fireEvent.press(await screen.findByText('AED 75 / hour'));
  await waitFor(() => expect(app.pathname()).toBe('/tutors/lama'));
  await press(/16:00/, 'link');
  expect(await screen.findByText('16:00–17:30 Gulf time')).toBeOnTheScreen();
  expect(screen.getByText('AED 112.50')).toBeOnTheScreen();
  await press('Send request');
  await waitFor(() => expect(app.pathname()).toBe('/bookings/b1'));
  expect(sent(app, 'POST /bookings').body).toEqual({
    slotId: 's1',
    note: null,
  });
});

test('a slot taken meanwhile is explained, and the note is kept', async () => {
  await openApp('/bookings/new?tutorId=lama&slotId=s1', {
    answers: { ...answers, 'POST /bookings': refusal(409, 'slot_taken') },
  });
  fireEvent.changeText(
    await screen.findByLabelText(/Note for the tutor/),
    'Limits'
  );
  await press('Send request');
  expect(await screen.findByText(/just taken this slot/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Limits')).toBeOnTheScreen();
});

test('a booking is opened from my list, and cancelled after a question', async () => {
  const app = await openApp('/me/bookings', {
    answers: { ...answers, 'POST /bookings/b1/cancel': booking },
  });
  fireEvent.press(await screen.findByText('Requested'));
  await press('Cancel booking');
  await answerDialog('Cancel booking');
  await waitFor(() =>
    expect(sent(app, 'POST /bookings/b1/cancel')).toBeDefined()
  );
});

test('within 12 hours a booking says why it cannot be cancelled', async () => {
  await openApp('/bookings/b1', {
    answers: { 'GET /bookings/b1': { ...booking, canCancel: false } },
  });
  expect(
    await screen.findByText(/can’t be cancelled within 12 hours/)
  ).toBeOnTheScreen();
  expect(screen.queryByText('Cancel booking')).toBeNull();
});

test('an empty application names what is missing, and sends nothing', async () => {
  const app = await openApp('/me/tutoring', {
    answers: { 'GET /me/tutoring': { profile: null, slots: [] } },
  });
  await press('Apply');
  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  expect(sent(app, 'PUT /me/tutoring')).toBeUndefined();
});

test('the dashboard removes a slot, and leads to the filled profile form', async () => {
  const app = await openApp('/me/tutoring', {
    answers: {
      ...answers,
      'GET /me/tutoring': { profile: tutor, slots: [slot] },
      'DELETE /slots/s1': '',
    },
  });
  await press('Slots', 'radio');
  await press(/^Remove the slot/);
  await waitFor(() => expect(sent(app, 'DELETE /slots/s1')).toBeDefined());
  await press('Edit');
  expect(await screen.findByDisplayValue('75')).toBeOnTheScreen();
  expect(app.pathname()).toBe('/me/tutoring/edit');
});

test('a new slot needs its start', async () => {
  await openApp('/me/tutoring/slot');
  await press('Add slot');
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('a moderator verifies an applicant', async () => {
  const app = await openApp('/admin/tutors', {
    user: { role: 'admin' },
    answers: {
      'GET /admin/tutors': listOf([
        { ...tutor, status: 'pending', verified: false },
      ]),
      'PUT /admin/tutors/lama': '',
    },
  });
  await press('Verify');
  await waitFor(() =>
    expect(sent(app, 'PUT /admin/tutors/lama')?.body).toEqual({
      status: 'verified',
    })
  );
});
