import { enforceReportLimit } from '../../../functions/src/moderation/enforceReportLimit';
import { createIsolatedServer } from '../support/isolatedServer';

const HOUR_MS = 60 * 60 * 1000;
const NOW = Date.UTC(2027, 0, 8, 12);

const getPauseEndAfterReports = async reportCount => {
  const server = createIsolatedServer({ getNow: () => NOW });
  const userRef = server.db.doc('users/reporter');
  const batch = server.db.batch().set(userRef, { displayName: 'Jana' });
  for (let index = 0; index < reportCount; index++) {
    batch.set(server.db.doc(`reports/listing${index}_reporter`), {
      reporterId: 'reporter',
      createdAt: new Date(NOW - HOUR_MS),
    });
  }
  await batch.commit();
  await enforceReportLimit(server, 'reporter');
  return (await userRef.get()).get('reportsPausedUntil')?.toMillis();
};

it('does not pause a member with 19 reports in a day', async () => {
  expect(await getPauseEndAfterReports(19)).toBeUndefined();
});

it('pauses at 20 reports until the oldest is a day old', async () => {
  expect(await getPauseEndAfterReports(20)).toBe(NOW + 23 * HOUR_MS);
});
