import { getMonth, shiftMonth } from '../../src/domain/charity/months';
import { getButton, getField, getVisibleText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

const CURRENT_MONTH = getMonth(Date.now());

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, await backend.createMember({ role: 'moderator' }));
});

test('a moderator prepares a future round', async ({ page, backend }) => {
  const month = shiftMonth(CURRENT_MONTH, 11);
  const roundRef = backend.db.doc(`charityRounds/${month}`);
  await roundRef.delete();
  await page.goto(`/moderation/rounds/${month}`);
  await getButton(page, 'Pridať účel').click();
  for (const [index, name] of ['Knihy', 'Omyl', 'Včely'].entries()) {
    await getField(page, 'Názov').nth(index).fill(name);
    await getField(page, 'Popis').nth(index).fill(`Popis: ${name}`);
  }
  await getButton(page, 'Odstrániť účel 2').click();
  await getButton(page, 'Uložiť').click();

  await expect(getVisibleText(page, 'Kolo je uložené.')).toBeVisible();
  expect((await roundRef.get()).data()).toMatchObject({
    state: 'upcoming',
    causes: [{ name: 'Knihy' }, { name: 'Včely', description: 'Popis: Včely' }],
  });
  await roundRef.delete();
});

test('a typed amount appears among the past rounds', async ({
  page,
  backend,
}) => {
  const roundRef = backend.db.doc('charityRounds/2020-01');
  await roundRef.set({
    month: '2020-01',
    causes: [{ id: 'books', name: 'Knihy', description: 'Pre knižnice.' }],
    state: 'closed',
    closesAt: new Date('2020-01-31T23:00:00Z'),
    amountCents: null,
    totals: { books: 1 },
  });
  await page.goto('/moderation');
  await page.getByRole('radio', { name: 'Charita' }).click();
  await page.getByRole('button', { name: 'Január 2020' }).click();
  await getField(page, 'Darovaná suma (€)').fill('3 071,5 eur');
  await getButton(page, 'Uložiť').click();

  await expect(getVisibleText(page, 'Ukončené · 3 071,50 €')).toBeVisible();
  await roundRef.delete();
});

test('a cause with votes cannot be removed', async ({ page }) => {
  await page.goto(`/moderation/rounds/${CURRENT_MONTH}`);
  await expect(getButton(page, 'Odstrániť účel 1')).toBeDisabled();
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await page.goto(`/moderation/rounds/${CURRENT_MONTH}`);
  await getField(page, 'Názov').first().fill('Rozpísaný názov');
  await getButton(page, 'Späť').click();
  await getButton(page, 'Zrušiť').click();
  await expect(getField(page, 'Názov').first()).toHaveValue('Rozpísaný názov');
});
