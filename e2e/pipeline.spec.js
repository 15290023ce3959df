import { createOrganization, dragBy, expect, test } from './support';
import { getColumn, liftDeal } from './support/board';

const TITLE = 'Dining table for 8';

async function openBoard(openApp, locale) {
  const app = await openApp({ email: await createOrganization(), locale });
  const contact = await app.api.post('/contacts', { name: 'Elif Yıldız' });
  const deal = await app.api.post('/deals', {
    contactId: contact.id,
    title: TITLE,
    valueMinor: 135_000,
    currency: 'USD',
  });
  await app.openTab('pipeline');
  return { app, fetchDeal: () => app.api.get(`/deals/${deal.id}`) };
}

for (const locale of ['en', 'ar']) {
  test(`dragging a deal to the next column changes its stage, in ${locale}`, async ({
    openApp,
  }) => {
    const { app, fetchDeal } = await openBoard(openApp, locale);
    const { items: stages } = await app.api.get('/stages');

    const drag = await liftDeal(app, TITLE);
    await drag.moveToEndEdge(60);
    await drag.dropDeal();

    await expect(getColumn(app, 1).getByText(TITLE)).toBeInViewport({ ratio: 1 });
    await expect.poll(fetchDeal).toMatchObject({ stageId: stages[1].id });
  });

  test(`holding a deal at the edge scrolls to the last column, in ${locale}`, async ({
    openApp,
  }) => {
    const { app, fetchDeal } = await openBoard(openApp, locale);

    const drag = await liftDeal(app, TITLE);
    await drag.moveToEndEdge(10);
    await expect(getColumn(app, 5)).toBeInViewport({ ratio: 0.9 });
    await drag.dropDeal();

    await expect.poll(fetchDeal).toMatchObject({ outcome: 'lost' });
  });

  test(`a swipe shows the next column, in ${locale}`, async ({ openApp }) => {
    const { app } = await openBoard(openApp, locale);

    await dragBy(getColumn(app, 0).getByTestId('column-header'), {
      dx: locale === 'ar' ? 150 : -150,
    });

    await expect(getColumn(app, 1)).toBeInViewport({ ratio: 0.9 });
  });
}
