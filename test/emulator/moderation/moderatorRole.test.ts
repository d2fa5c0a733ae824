import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ID } from '../../../dev/stack/stackConfig';
import { setModeratorRoleContract } from '../../../src/domain/models/callables/setModeratorRole';
import {
  createDeletedMember,
  createMember,
  createModerator,
  stackAuth,
  stackDb,
} from '../support/callables';

const MODERATOR_ACCESS = { role: 'moderator', claim: true };

const readAccess = async ({ userId }) => ({
  role: (await stackDb.doc(`users/${userId}`).get()).get('role'),
  claim: (await stackAuth.getUser(userId)).customClaims?.moderator,
});

const setRole = (caller, email, isModerator) =>
  caller.call(setModeratorRoleContract, { email, isModerator });

let moderator;

beforeAll(async () => {
  moderator = await createModerator();
});

it('gives the role and the claim, however the e-mail is typed', async () => {
  const member = await createMember();
  await setRole(moderator, ` ${member.email.toUpperCase()} `, true);
  expect(await readAccess(member)).toEqual(MODERATOR_ACCESS);
});

it('takes the role and the claim', async () => {
  const colleague = await createModerator();
  await setRole(moderator, colleague.email, false);
  expect(await readAccess(colleague)).toEqual({
    role: undefined,
    claim: undefined,
  });
});

it("refuses to change the caller's own role", async () => {
  expect(await setRole(moderator, moderator.email, false)).toEqual({
    failureCode: 'conflict',
  });
});

it('refuses to promote a deleted member', async () => {
  const { email } = await createDeletedMember();
  expect(await setRole(moderator, email, true)).toEqual({
    failureCode: 'notFound',
  });
});

it("makes the first moderator with the operator's script", async () => {
  const member = await createMember();
  await promisify(execFile)(
    process.execPath,
    [
      '--import',
      'tsx',
      'scripts/grantModeratorRole.ts',
      PROJECT_ID,
      member.email,
    ],
    // Holds the emulator hosts. Jest's copy of it is not inherited by default.
    { env: process.env },
  );
  expect(await readAccess(member)).toEqual(MODERATOR_ACCESS);
});
