import { ME_KEY } from '@/hooks/accounts/useMe';
import { invalidate } from '@/lib/query/client';
import { act, openApp, student, waitFor } from '../support';
import { chatOf, message, socket } from '../support/chat';

test('chat and the language wait until a suspended account is restored', async () => {
  let me = { ...student, language: 'ar', suspended: true };
  const app = await openApp('/profile', {
    user: me,
    answers: {
      ...chatOf([message(1, 'badr', 'Hi')]),
      'GET /me': () => me,
      'PATCH /me': ({ body }) => ({ ...me, ...body }),
    },
  });
  const routes = () => app.requests.map(({ route }) => route);
  expect(socket).toBeUndefined();
  expect(routes()).not.toContain('PATCH /me');

  me = { ...me, suspended: false };
  await act(async () => invalidate(ME_KEY));
  await waitFor(() => expect(routes()).toContain('PATCH /me'));
  expect(socket).toBeDefined();
});
