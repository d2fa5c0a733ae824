import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildListing } from '../test/support/listingBuilders';
import { renderApp, settleApp } from '../test/support/renderApp';
import { DomainError } from './domain/models/errors';
import { navigationRef } from './presentation/navigation/routes';
import { ConfigErrorScreen } from './presentation/screens/startup/ConfigErrorScreen';

const listing = buildListing();

const pressByRole = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
};

it('shows the feed on Home', async () => {
  await renderApp([listing]);
  expect(screen.getByText(listing.title)).toBeOnTheScreen();
});

it('asks for no permission at launch', async () => {
  const { permissions } = await renderApp([listing]);
  expect(permissions.request).not.toHaveBeenCalled();
});

it('opens a listing from its card before the server answers', async () => {
  await renderApp([listing]);
  await pressByRole('button', new RegExp(`^${listing.title}`));
  expect(screen.getByText(listing.description)).toBeOnTheScreen();
});

it.each([
  ['Obľúbené', 'Obľúbené'],
  ['Predať', 'Čo predávate?'],
  ['Poradca', 'Poradca'],
  ['Správy', 'Správy'],
])('opens the %s tab', async (tabName, expectedHeading) => {
  await renderApp();
  await pressByRole('tab', tabName);
  expect(
    screen.getByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});

it('closes the town picker when another screen opens', async () => {
  await renderApp();
  await pressByRole('button', 'Zvoliť obec');
  act(() => navigationRef.navigate('Search'));
  await settleApp();
  expect(
    screen.queryByText('Vyberte obec', { includeHiddenElements: true }),
  ).toBeNull();
});

describe('a screen reader', () => {
  beforeEach(async () => {
    const { repositories } = await renderApp();
    repositories.auth.signIn = () =>
      Promise.reject(new DomainError('invalidCredentials', 'Wrong password'));
    act(() => navigationRef.navigate('SignIn'));
    await settleApp();
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'jana@example.test');
  });

  it("announces a field's error", async () => {
    await pressByRole('button', 'Prihlásiť sa');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Zadajte heslo.',
    );
  });

  it('announces a refused request', async () => {
    fireEvent.changeText(screen.getByLabelText('Heslo'), 'wrong');
    await pressByRole('button', 'Prihlásiť sa');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Nesprávny e-mail alebo heslo.',
    );
  });
});

describe('after a render error', () => {
  const renderError = new Error('Pager failed');
  const crashApp = async () => {
    const services = await renderApp([listing]);
    console.error.mockImplementation(() => {});
    services.views.Pager = () => {
      throw renderError;
    };
    await pressByRole('button', new RegExp(`^${listing.title}`));
    console.error.mockClear();
    return services;
  };

  it('reports the error', async () => {
    const { crashReporter } = await crashApp();
    expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  it('returns to Home on Retry', async () => {
    await crashApp();
    await pressByRole('button', 'Skúsiť znova');
    expect(screen.getByText('Najnovšie na Slovensku')).toBeOnTheScreen();
  });
});

it('names a missing .env value', () => {
  render(<ConfigErrorScreen invalidKeys={['FIREBASE_API_KEY']} />);
  expect(screen.getByText(/FIREBASE_API_KEY/)).toBeOnTheScreen();
});
