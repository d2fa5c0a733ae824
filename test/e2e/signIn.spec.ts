import {
  LOOPBACK_HOST,
  PROJECT_ID,
  STACK_PORTS,
} from '../../dev/stack/stackConfig';
import {
  getButton,
  getField,
  goOffline,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createUniqueWord } from './support/testBackend';

const SENT_EMAILS_URL = `http://${LOOPBACK_HOST}:${STACK_PORTS.test.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

test.beforeEach(({ page }) => page.goto('/sign-in'));

test('sign-up stores the trimmed display name', async ({ page, backend }) => {
  const email = `${createUniqueWord()}@example.test`;
  await getButton(page, 'Vytvoriť nový účet').click();
  await getField(page, 'Meno').fill(' Ľubica ');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Heslo').fill(createUniqueWord());

  await getButton(page, 'Vytvoriť účet').click();

  await expect(page.getByRole('tab', { name: 'Domov' })).toBeVisible();
  const { uid } = await backend.auth.getUserByEmail(email);
  expect((await backend.db.doc(`users/${uid}`).get()).get('displayName')).toBe(
    'Ľubica',
  );
});

test('an empty sign-up form shows an error under each field', async ({
  page,
}) => {
  await getButton(page, 'Vytvoriť nový účet').click();

  await getButton(page, 'Vytvoriť účet').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Meno musí mať 2 až 40 znakov.',
    'Zadajte celú e-mailovú adresu.',
    'Heslo musí mať aspoň 8 znakov.',
  ]);
});

test('sign-in accepts an address with capitals and a trailing space', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember();

  await submitSignIn(page, {
    ...member,
    email: `${member.email.toUpperCase()} `,
  });

  await expect(page.getByRole('tab', { name: 'Domov' })).toBeVisible();
});

test('a wrong password shows a notice and keeps the input', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember();
  await getField(page, 'E-mail').fill(member.email);
  await getField(page, 'Heslo').fill('wrong');

  await getButton(page, 'Prihlásiť sa').click();

  await expect(page.getByRole('alert')).toContainText(
    'Nesprávny e-mail alebo heslo.',
  );
  await expect(getField(page, 'E-mail')).toHaveValue(member.email);
});

test('an unreachable server shows a notice', async ({ page }) => {
  await getField(page, 'E-mail').fill('offline@example.test');
  await getField(page, 'Heslo').fill('password');
  await goOffline(page);

  await getButton(page, 'Prihlásiť sa').click();

  await expect(page.getByRole('alert')).toContainText(
    'Nedá sa spojiť so serverom.',
  );
});

test('password reset sends a link to the typed address', async ({
  page,
  backend,
}) => {
  const member = await backend.createMember();
  await getField(page, 'E-mail').fill(member.email);
  await getButton(page, 'Zabudli ste heslo?').click();

  await getButton(page, 'Poslať odkaz').click();

  await expect(page.getByText('poslali sme naň odkaz')).toBeVisible();
  const { oobCodes } = await (await fetch(SENT_EMAILS_URL)).json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({
      email: member.email,
      requestType: 'PASSWORD_RESET',
    }),
  );
});
