import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { createChatCompletionsModel } from './chatCompletionsModel';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

// timeoutMs exceeds Jest's timeout, so that only the timeout tests can pass by timing out.
const REQUEST = {
  instructions: 'Describe.',
  input: { title: 'Kočík "Cybex"' },
  timeoutMs: 60_000,
};
const UNAVAILABLE = { code: 'unavailable' };

let server;
let receivedRequests;

const stopServer = () => {
  server.close();
  server.closeAllConnections();
};

afterEach(stopServer);

const startModel = async (handleRequest, configOverrides = {}) => {
  receivedRequests = [];
  server = createServer(async (request, response) => {
    const body = await readJson(request).catch(() => null);
    receivedRequests.push({ url: request.url, headers: request.headers, body });
    handleRequest(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createChatCompletionsModel({
    endpointUrl: `http://127.0.0.1:${server.address().port}/v1/chat/completions`,
    modelName: 'test-model',
    apiKey: 'test-key',
    supportsImages: true,
    ...configOverrides,
  });
};

const buildCompletion = (message, finishReason = 'stop') =>
  JSON.stringify({ choices: [{ message, finish_reason: finishReason }] });

const VALID_COMPLETION = buildCompletion({
  content: ' Pekný kočík.\n',
  refusal: null,
});
const sendValidCompletion = response => response.end(VALID_COMPLETION);

describe('a working endpoint', () => {
  it('returns the trimmed text', async () => {
    const model = await startModel(sendValidCompletion);
    expect(await model.generateText(REQUEST)).toBe('Pekný kočík.');
  });

  it('receives the instructions and the JSON input in separate messages', async () => {
    const model = await startModel(sendValidCompletion);
    await model.generateText(REQUEST);
    expect(receivedRequests[0].body).toEqual({
      model: 'test-model',
      messages: [
        { role: 'system', content: 'Describe.' },
        { role: 'user', content: JSON.stringify(REQUEST.input) },
      ],
    });
  });

  it.each([
    ['test-key', 'Bearer test-key'],
    [null, undefined],
  ])('receives apiKey %j as the header %j', async (apiKey, expectedHeader) => {
    const model = await startModel(sendValidCompletion, { apiKey });
    await model.generateText(REQUEST);
    expect(receivedRequests[0].headers.authorization).toBe(expectedHeader);
  });

  it('receives images as data URLs', async () => {
    const model = await startModel(sendValidCompletion);
    await model.generateText({ ...REQUEST, images: ['/9j/AAAA'] });
    expect(receivedRequests[0].body.messages[1].content).toEqual([
      { type: 'text', text: JSON.stringify(REQUEST.input) },
      {
        type: 'image_url',
        image_url: { url: 'data:image/jpeg;base64,/9j/AAAA' },
      },
    ]);
  });
});

describe('rejects as unavailable', () => {
  it.each([
    ['headers', () => {}],
    ['body', response => response.writeHead(200).write('{"choices":')],
  ])('on a timeout while waiting for the %s', async (_name, handleRequest) => {
    const model = await startModel(handleRequest);
    await expect(
      model.generateText({ ...REQUEST, timeoutMs: 200 }),
    ).rejects.toMatchObject(UNAVAILABLE);
  });

  it.each([401, 429, 500])('on HTTP status %i', async status => {
    const model = await startModel(response =>
      response.writeHead(status).end(VALID_COMPLETION),
    );
    await expect(model.generateText(REQUEST)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  it.each([
    ['HTML', '<html>Bad gateway</html>'],
    ['truncated JSON', '{"choices":[{'],
    ['an empty body', ''],
    ['JSON of another shape', '{"error":"overloaded"}'],
    ['no choices', '{"choices":[]}'],
    ['blank content', buildCompletion({ content: ' \n' })],
    ['non-text content', buildCompletion({ content: 42 })],
    [
      'a refusal',
      buildCompletion({ content: 'Sorry.', refusal: 'Not allowed.' }),
    ],
    [
      'filtered content',
      buildCompletion({ content: 'Pekný' }, 'content_filter'),
    ],
    ['incomplete content', buildCompletion({ content: 'Pekný' }, 'length')],
  ])('on %s', async (_name, body) => {
    const model = await startModel(response => response.end(body));
    await expect(model.generateText(REQUEST)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  it('on a dropped connection', async () => {
    const model = await startModel(response => response.destroy());
    await expect(model.generateText(REQUEST)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  it('on a redirect, without following it', async () => {
    const model = await startModel(response =>
      response.writeHead(307, { Location: '/other' }).end(),
    );
    await expect(model.generateText(REQUEST)).rejects.toMatchObject(
      UNAVAILABLE,
    );
    expect(receivedRequests.map(({ url }) => url)).toEqual([
      '/v1/chat/completions',
    ]);
  });
});
