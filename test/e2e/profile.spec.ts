import {
  getButton,
  getField,
  getVisibleText,
  goOffline,
  openTab,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

const openOwnProfile = async (page, backend) => {
  const member = await backend.createMember();
  await signIn(page, member);
  await getButton(page, 'Profil').click();
  return member;
};

const submitDeletion = async (page, password) => {
  await getButton(page, 'Vymazať účet').click();
  await getField(page, 'Heslo').fill(password);
  await getButton(page, 'Natrvalo vymazať účet').click();
};

const submitDisplayName = async (page, displayName) => {
  await getButton(page, 'Zmeniť meno').click();
  await getField(page, 'Meno').fill(displayName);
  await getButton(page, 'Uložiť').click();
};

test('the chosen language survives a restart', async ({ page }) => {
  await page.goto('/profile');
  await getButton(page, 'Jazyk Slovenčina').click();
  await page.getByRole('radio', { name: 'English' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

test('a member changes the display name', async ({ page, backend }) => {
  await openOwnProfile(page, backend);

  await submitDisplayName(page, 'Žofia Nová');

  await expect(getVisibleText(page, 'Žofia Nová')).toBeVisible();
});

test('offline, a new display name is kept with the cause', async ({
  page,
  backend,
}) => {
  await openOwnProfile(page, backend);
  await goOffline(page);

  await submitDisplayName(page, 'Žofia Nová');

  await expect(page.getByRole('alert')).toContainText(
    'Nedá sa spojiť so serverom.',
  );
  await expect(getField(page, 'Meno')).toHaveValue('Žofia Nová');
});

test('sign-out removes what the member typed from the device', async ({
  page,
  backend,
}) => {
  await signIn(page, await backend.createMember());
  await openTab(page, 'Poradca');
  await getField(page, 'Opýtajte sa poradcu').fill('Súkromná otázka');
  await openTab(page, 'Domov');
  await getButton(page, 'Profil').click();

  await getButton(page, 'Odhlásiť sa').click();

  await expect(getButton(page, 'Prihlásiť sa')).toBeVisible();
  await getButton(page, 'Späť').click();
  await openTab(page, 'Poradca');
  await expect(getField(page, 'Opýtajte sa poradcu')).toHaveValue('');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Súkromná',
  );
});

test('account deletion refuses a wrong password', async ({ page, backend }) => {
  await openOwnProfile(page, backend);

  await submitDeletion(page, 'wrong');

  await expect(page.getByRole('alert')).toHaveText('Nesprávne heslo.');
});

test('account deletion removes the member and their listing', async ({
  page,
  backend,
}) => {
  const member = await openOwnProfile(page, backend);
  const listing = await backend.createListing(member);

  await submitDeletion(page, member.password);

  await expect(getVisibleText(page, 'Váš účet sme vymazali.')).toBeVisible();
  await expect
    .poll(
      async () => (await backend.auth.getUsers([{ uid: member.userId }])).users,
    )
    .toEqual([]);
  await expect
    .poll(async () =>
      (await backend.db.doc(`listings/${listing.id}`).get()).data(),
    )
    .toMatchObject({ status: 'deleted', title: '' });
});

test('a deletion from another device signs this one out and clears it', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember();
  await signIn(page, member);
  await openTab(page, 'Poradca');
  await getField(page, 'Opýtajte sa poradcu').fill('Súkromná otázka');
  await page.goto('about:blank');

  await backend.db.doc(`users/${member.userId}`).set({ deleted: true });
  await backend.auth.deleteUser(member.userId);
  await page.goto('/profile');

  await expect(getVisibleText(page, 'Váš účet sme vymazali.')).toBeVisible();
  await expect(getButton(page, 'Prihlásiť sa')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Súkromná');
});

test('a disabled account is signed out at the next start', async ({
  page,
  backend,
}) => {
  const member = await openOwnProfile(page, backend);

  await backend.auth.updateUser(member.userId, { disabled: true });
  await page.reload();

  await expect(getButton(page, 'Prihlásiť sa')).toBeVisible();
});
