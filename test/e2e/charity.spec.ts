import { getMonth } from '../../src/domain/charity/months';
import {
  getVisibleText,
  goOffline,
  signIn,
  submitSignIn,
} from './support/actions';
import { expect, test as baseTest } from './support/fixtures';

const ROUND_ID = getMonth(Date.now());

const test = baseTest.extend({
  voter: async ({ backend }, provide) => {
    const voter = await backend.createMember();
    await provide(voter);
    await backend.db.doc(`votes/${ROUND_ID}_${voter.userId}`).delete();
  },
});

// These tests vote in the one open round, so they run in order.
test.describe.configure({ mode: 'default' });

const CAUSE_NAMES = {
  animalShelters: 'Útulky pre zvieratá',
  treePlanting: 'Stromy v mestách',
};

const getCause = (page, causeId) =>
  page.getByRole('radio', { name: CAUSE_NAMES[causeId] });

/** Counts vote documents, since `totals` may still lag behind the previous test. */
const countVotes = async (backend, causeId) => {
  const votes = await backend.db
    .collection('votes')
    .where('roundId', '==', ROUND_ID)
    .where('causeId', '==', causeId)
    .get();
  return votes.size;
};

const expectVoteCount = (page, causeId, expectedCount) =>
  expect(getCause(page, causeId).getByText(/^\d+ hlas/)).toHaveText(
    new RegExp(`^${expectedCount} hlas`),
  );

test('check 10: a vote changed from X to Y counts once, for Y', async ({
  page,
  backend,
  voter,
}) => {
  const initialShelterCount = await countVotes(backend, 'animalShelters');
  const initialTreeCount = await countVotes(backend, 'treePlanting');
  await signIn(page, voter);
  await page.goto('/charity');

  await getCause(page, 'animalShelters').click();
  await expectVoteCount(page, 'animalShelters', initialShelterCount + 1);
  await getCause(page, 'treePlanting').click();

  await expectVoteCount(page, 'treePlanting', initialTreeCount + 1);
  await expectVoteCount(page, 'animalShelters', initialShelterCount);
  await expect(getCause(page, 'treePlanting')).toBeChecked();
});

test("a guest's vote is cast after signing in", async ({
  page,
  backend,
  voter,
}) => {
  const initialCount = await countVotes(backend, 'treePlanting');
  await page.goto('/charity');
  await getCause(page, 'treePlanting').click();
  await submitSignIn(page, voter);
  await expectVoteCount(page, 'treePlanting', initialCount + 1);
  await expect(getCause(page, 'treePlanting')).toBeChecked();
});

test('offline, a notice replaces voting', async ({ page }) => {
  await page.goto('/charity');
  await expect(getCause(page, 'treePlanting')).toBeEnabled();
  await goOffline(page);
  await expect(
    getVisibleText(page, 'Na hlasovanie potrebujete pripojenie.'),
  ).toBeVisible();
  await expect(getCause(page, 'treePlanting')).toBeDisabled();
});

test('a guest sees the pledge and what past rounds gave', async ({ page }) => {
  await page.goto('/charity');
  await expect(
    getVisibleText(page, '5 % zisku ide na dobrú vec'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Obedy pre seniorov')).toBeVisible();
  await expect(getVisibleText(page, '1 240 €')).toBeVisible();
});
