import { addHours } from 'date-fns';

import {
  getButton,
  getField,
  getVisibleText,
  goOffline,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

const NOTE_LABEL = 'Poznámka (nepovinná)';

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

const getQueueCard = (page, listing) =>
  page.getByTestId('moderation-card').filter({ hasText: listing.title });

const openReportSheet = page =>
  page.getByRole('button', { name: 'Nahlásiť' }).click();

const readField = async (backend, path, fieldName) =>
  (await backend.db.doc(path).get()).get(fieldName);

test.describe('a member', () => {
  let member;
  let reportPath;

  test.beforeEach(async ({ page, backend }) => {
    const listing = await backend.createListing(await backend.createMember());
    member = await backend.createMember();
    reportPath = `reports/${listing.id}_${member.userId}`;
    await signIn(page, member);
    await page.goto(`/listing/${listing.id}`);
    await openReportSheet(page);
    await getRadio(page, 'Podvod').click();
    await getField(page, NOTE_LABEL).fill('Pýta zálohu.');
  });

  test.afterEach(({ backend }) => backend.db.doc(reportPath).delete());

  test('reports a listing once', async ({ page, backend }) => {
    await getButton(page, 'Odoslať nahlásenie').click();
    await expect(
      getVisibleText(page, 'inzerát preverí moderátor'),
    ).toBeVisible();
    await expect
      .poll(async () => (await backend.db.doc(reportPath).get()).data())
      .toMatchObject({ reason: 'scam', note: 'Pýta zálohu.', state: 'open' });

    await page.reload();
    await openReportSheet(page);
    await expect(
      getVisibleText(page, 'Tento inzerát ste už nahlásili.'),
    ).toBeVisible();
  });

  test('keeps the note of a refused report', async ({ page, backend }) => {
    await backend.db.doc(`users/${member.userId}`).delete();
    await getButton(page, 'Odoslať nahlásenie').click();
    await expect(
      getVisibleText(page, 'Server túto akciu nepovolil.'),
    ).toBeVisible();
    await expect(getField(page, NOTE_LABEL)).toHaveValue('Pýta zálohu.');
  });

  test('is told the daily limit while paused', async ({ page, backend }) => {
    await backend.db
      .doc(`users/${member.userId}`)
      .update({ reportsPausedUntil: addHours(Date.now(), 1) });
    await page.reload();
    await openReportSheet(page);
    await expect(getVisibleText(page, 'najviac 20 inzerátov')).toBeVisible();
    await expect(getButton(page, 'Odoslať nahlásenie')).toBeDisabled();
  });

  test('keeps the note after closing the sheet offline', async ({ page }) => {
    await goOffline(page);
    await expect(getButton(page, 'Odoslať nahlásenie')).toBeDisabled();
    await getButton(page, 'Zavrieť').click();
    await expect(getField(page, NOTE_LABEL)).toBeHidden();
    await openReportSheet(page);
    await expect(getField(page, NOTE_LABEL)).toHaveValue('Pýta zálohu.');
  });
});

test.describe('a moderator', () => {
  let listing;
  let reportPath;

  test.beforeEach(async ({ page, backend }) => {
    listing = await backend.createListing(await backend.createMember());
    reportPath = `reports/${listing.id}_reporter`;
    await backend.db.doc(reportPath).set({
      listingId: listing.id,
      reporterId: 'reporter',
      reason: 'scam',
      note: '<b>Pýta zálohu</b>',
      state: 'open',
      // The oldest reports come first, and the list renders only its first cards.
      createdAt: new Date('2020-01-01'),
    });
    await signIn(page, await backend.createMember({ role: 'moderator' }));
    await page.goto('/moderation');
  });

  test.afterEach(({ backend }) => backend.db.doc(reportPath).delete());

  test('hides a reported listing and restores it', async ({
    page,
    backend,
  }) => {
    const card = getQueueCard(page, listing);
    await getButton(card, 'Skryť').click();
    await getRadio(page, 'Zakázaný tovar').click();
    await expect(card).toBeHidden();

    await getRadio(page, 'Skryté').click();
    await expect(card).toContainText('Dôvod skrytia: Zakázaný tovar');
    await getButton(card, 'Obnoviť').click();
    await expect(card).toBeHidden();
    expect(await readField(backend, `listings/${listing.id}`, 'status')).toBe(
      'active',
    );
  });

  test('dismisses a report', async ({ page, backend }) => {
    const card = getQueueCard(page, listing);
    await expect(card).toContainText('<b>Pýta zálohu</b>');
    await getButton(card, 'Zamietnuť').click();
    await expect(card).toBeHidden();
    expect(await readField(backend, reportPath, 'state')).toBe('dismissed');
  });
});

test.describe('the team form', () => {
  const submitRole = async (page, email, buttonName) => {
    await expect(getButton(page, buttonName)).toBeEnabled();
    await getField(page, 'E-mail člena').fill(email);
    await getButton(page, buttonName).click();
  };

  test.beforeEach(async ({ page, backend }) => {
    await signIn(page, await backend.createMember({ role: 'moderator' }));
    await page.goto('/moderation');
    await getRadio(page, 'Tím').click();
  });

  test('gives and takes access without a new sign-in', async ({
    page,
    backend,
    openDevice,
  }) => {
    const member = await backend.createMember();
    const memberPage = await openDevice();
    await signIn(memberPage, member);
    await memberPage.goto('/moderation');
    const refusal = getVisibleText(memberPage, 'Len pre moderátorov');
    await expect(refusal).toBeVisible();

    await submitRole(page, member.email, 'Udeliť rolu moderátora');
    await expect(
      memberPage.getByTestId('moderation-card').first(),
    ).toBeVisible();

    await submitRole(page, member.email, 'Odobrať rolu moderátora');
    await expect(refusal).toBeVisible();
  });

  test('names an unknown e-mail as the cause', async ({ page }) => {
    await submitRole(page, 'nikto@example.test', 'Udeliť rolu moderátora');
    await expect(
      getVisibleText(page, 'Člen s týmto e-mailom neexistuje.'),
    ).toBeVisible();
  });
});
