import {
  buildConversation,
  buildMessage,
} from '../../../test/support/chatBuilders';
import { buildPushMessage, PUSH_TEXT_MAX_LENGTH } from './buildPushMessage';

it('truncates a long text without splitting a surrogate pair', () => {
  const { text } = buildPushMessage(
    buildConversation(),
    buildMessage({ text: `a${'🚲'.repeat(999)}` }),
  );
  expect(text).toBe(`a${'🚲'.repeat(PUSH_TEXT_MAX_LENGTH - 1)}`);
});
