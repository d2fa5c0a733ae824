import { INTERPRET_QUERY_INSTRUCTIONS } from '../../../functions/src/ai/instructions';
import { interpretQuery } from '../../../functions/src/ai/interpretQuery';
import { createIsolatedServer } from '../support/isolatedServer';
import {
  countParallelOutcomes,
  createServerWithModel,
  getLastModelRequest,
  GUEST,
} from './aiTestSupport';

const REQUEST = { query: 'niečo na sedenie', deviceId: 'phone' };
const ANSWER = JSON.stringify({ text: 'kreslo', town: 'Atlantis' });

it('passes the query as data under constant instructions', async () => {
  const { server, generateText } = createServerWithModel(ANSWER);
  await interpretQuery(server, REQUEST, GUEST);
  const { instructions, input } = getLastModelRequest(generateText);
  expect(instructions).toBe(INTERPRET_QUERY_INSTRUCTIONS);
  expect(input).toEqual({ query: REQUEST.query });
});

it('returns the validated answer', async () => {
  const { server } = createServerWithModel(ANSWER);
  expect(await interpretQuery(server, REQUEST, GUEST)).toMatchObject({
    text: 'kreslo',
    town: null,
  });
});

it('is unavailable when the answer is not JSON', async () => {
  const { server } = createServerWithModel('No idea.');
  await expect(interpretQuery(server, REQUEST, GUEST)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('is unavailable without a model', async () => {
  await expect(
    interpretQuery(createIsolatedServer(), REQUEST, GUEST),
  ).rejects.toMatchObject({ code: 'unavailable' });
});

it('allows a guest 30 queries an hour', async () => {
  const { server } = createServerWithModel(ANSWER);
  expect(
    await countParallelOutcomes(32, () =>
      interpretQuery(server, REQUEST, GUEST),
    ),
  ).toEqual({ ok: 30, rateLimited: 2 });
});
