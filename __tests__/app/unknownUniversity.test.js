import { listOf, openApp, screen, university, waitFor } from '../support';

const answers = {
  'GET /universities': listOf([university]),
  'GET /universities/new': { id: 'new', name: 'New College' },
  'GET /courses': listOf([]),
  'GET /professors': listOf([]),
};

test.each(['courses', 'professors'])(
  'the %s of an unknown university are not found, and none can be added',
  async (list) => {
    await openApp(`/universities/nowhere/${list}`, { answers });
    expect(await screen.findByText('Page not found')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Add a/)).toBeNull();
  }
);

test('a university that is newer than the saved list has its courses', async () => {
  const app = await openApp('/universities/new/courses', { answers });
  await waitFor(() =>
    expect(app.requests.map(({ route }) => route)).toContain(
      'GET /universities/new'
    )
  );
  expect(await screen.findByText('Add a course')).toBeOnTheScreen();
  expect(screen.queryByText('Page not found')).toBeNull();
});
