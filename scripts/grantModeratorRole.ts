// Makes an existing member a moderator, using Application Default Credentials.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { setModeratorRole } from '../functions/src/moderation/setModeratorRole';
import { memberEmailSchema } from '../src/domain/models/callables/setModeratorRole';

const grantModeratorRole = async (): Promise<void> => {
  const [projectId, emailArgument] = process.argv.slice(2);
  const email = memberEmailSchema.safeParse({ email: emailArgument }).data
    ?.email;
  if (!projectId || !email) {
    throw new Error(
      'Usage: npx tsx scripts/grantModeratorRole.ts <project-id> <email>',
    );
  }
  const app = initializeApp({ projectId });
  await setModeratorRole(
    { auth: getAuth(app), db: getFirestore(app) },
    { email, isModerator: true },
    null,
  );
  console.log(`${email} is a moderator in ${projectId}`);
};

grantModeratorRole().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
