import { button, field } from './support/controls.js';
import { expect, test } from './support/index.js';

test('on a small phone, a refused last field shows its error above the footer', async ({
  server,
  open,
}) => {
  const page = await open('/me/edit', {
    user: await server.signUp(),
    viewport: { width: 320, height: 568 },
  });
  await page.getByRole('textbox', { name: /^Phone/ }).fill('12');
  await field(page, 'Name').click();
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
