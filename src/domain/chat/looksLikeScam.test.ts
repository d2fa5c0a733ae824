import { readCases } from '../../../test/support/readCases';
import { looksLikeScam } from './looksLikeScam';

const cases = ['chat-messages.jsonl', 'chat-messages-extra.jsonl'].flatMap(
  fileName => readCases<{ text: string; warn: boolean }>(fileName),
);

describe('looksLikeScam', () => {
  it.each(cases.filter(({ warn }) => warn))('warns about $text', ({ text }) => {
    expect(looksLikeScam(text)).toBe(true);
  });

  it.each(cases.filter(({ warn }) => !warn))('accepts $text', ({ text }) => {
    expect(looksLikeScam(text)).toBe(false);
  });

  it('ignores invisible characters inside words', () => {
    expect(looksLikeScam('Pošlite čís\u200blo kar\u00adty')).toBe(true);
  });

  it('reads a phrase across a line break', () => {
    expect(looksLikeScam('Pošlite číslo\nkarty')).toBe(true);
  });

  it('accepts an empty message', () => {
    expect(looksLikeScam('')).toBe(false);
  });
});
