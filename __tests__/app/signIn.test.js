import {
  fireEvent,
  openApp,
  refusal,
  screen,
  student,
  waitFor,
} from '../support';

async function signIn(password) {
  fireEvent.changeText(await screen.findByLabelText('Email'), student.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a link opened while signed out leads to its page after sign-in', async () => {
  const app = await openApp('/profile', {
    user: null,
    answers: {
      'POST /auth/signin': { token: 'new', user: student },
      'GET /me': student,
    },
  });
  await signIn('correct horse');

  expect(await screen.findByText(student.displayName)).toBeOnTheScreen();
  await waitFor(() => expect(app.pathname()).toBe('/profile'));
});

test('a wrong password is reported and the form keeps what was typed', async () => {
  await openApp('/sign-in', {
    user: null,
    answers: { 'POST /auth/signin': refusal(401, 'wrong_password') },
  });
  await signIn('not this one');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(student.email);
});
