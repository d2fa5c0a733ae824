import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../context/ServicesContext';
import { useSessionStore } from '../store/sessionStore';
import { useIncomingMessages } from './useIncomingMessages';

const renderAsMember = async () => {
  useSessionStore.setState({ session: { userId: 'jana', email: '' } });
  const services = {
    crashReporter: { reportError: jest.fn() },
    pushChannel: { onMessage: () => () => {} },
    notificationTray: {
      listDisplayed: async () => [
        { id: 'first', conversationId: 'bike_peter' },
      ],
      cancel: jest.fn(),
    },
  };
  renderHook(useIncomingMessages, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await act(async () => {});
  return services.notificationTray;
};

test("a member's start keeps the displayed notifications", async () => {
  const tray = await renderAsMember();

  expect(tray.cancel).not.toHaveBeenCalled();
});

test('a revoked session removes the displayed notifications', async () => {
  const tray = await renderAsMember();

  await act(async () => useSessionStore.setState({ session: null }));

  expect(tray.cancel).toHaveBeenCalledWith(['first']);
});
