import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildListing } from '../test/support/listingBuilders';
import { renderApp, settleApp } from '../test/support/renderApp';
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
