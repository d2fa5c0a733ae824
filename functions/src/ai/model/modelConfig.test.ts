import { readModelConfig } from './modelConfig';

const ENVIRONMENT = {
  MODEL_ENDPOINT_URL: 'https://model.example/v1/chat/completions',
  MODEL_NAME: 'small',
};

it.each([{}, { MODEL_ENDPOINT_URL: '', MODEL_NAME: 'small' }])(
  'returns null without an endpoint: %j',
  environment => {
    expect(readModelConfig(environment)).toBeNull();
  },
);

it('reads every variable', () => {
  expect(
    readModelConfig({
      ...ENVIRONMENT,
      MODEL_API_KEY: 'key\n',
      MODEL_SUPPORTS_IMAGES: 'true',
    }),
  ).toEqual({
    endpointUrl: ENVIRONMENT.MODEL_ENDPOINT_URL,
    modelName: 'small',
    apiKey: 'key',
    supportsImages: true,
  });
});

it('defaults to a text-only model without a key', () => {
  expect(readModelConfig(ENVIRONMENT)).toMatchObject({
    apiKey: null,
    supportsImages: false,
  });
});

it.each([
  ['MODEL_ENDPOINT_URL', 'model.example'],
  ['MODEL_NAME', ''],
  ['MODEL_SUPPORTS_IMAGES', 'maybe'],
])('names %s when it is invalid', (name, value) => {
  expect(() => readModelConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    name,
  );
});
