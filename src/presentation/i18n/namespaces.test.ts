import { NAMESPACES } from './namespaces';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;
const PLURAL_FORMS = { sk: ['one', 'few', 'other'], en: ['one', 'other'] };

const listKeys = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : listKeys(value, `${prefix}${key}.`),
  );

const listBaseKeys = messages =>
  new Set(listKeys(messages).map(key => key.replace(PLURAL_SUFFIX, '')));

describe.each(Object.entries(NAMESPACES))('%s', (_name, messages) => {
  it('has the same keys in both languages', () => {
    expect(listBaseKeys(messages.en)).toEqual(listBaseKeys(messages.sk));
  });

  it.each(['sk', 'en'])('has every plural form in %s', language => {
    const keys = listKeys(messages[language]);
    const expectedKeys = keys
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key =>
        PLURAL_FORMS[language].map(form =>
          key.replace(PLURAL_SUFFIX, `_${form}`),
        ),
      );
    expect(keys).toEqual(expect.arrayContaining(expectedKeys));
  });
});
