import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildListing } from '../../../../test/support/listingBuilders';
import { renderApp, settleApp } from '../../../../test/support/renderApp';
import { navigationRef } from '../../navigation/routes';

const listing = buildListing();
const CARD_NAME = new RegExp(`^${listing.title}`);

const pressButton = async (name, pressCount = 1) => {
  const button = screen.getByRole('button', { name });
  for (let index = 0; index < pressCount; index++) {
    fireEvent.press(button);
  }
  await settleApp();
};

const listRouteNames = () =>
  navigationRef.getRootState().routes.map(route => route.name);

const listStatusBarStyles = () =>
  screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  await renderApp([listing]);
});

test('a double tap on a card opens one screen', async () => {
  await pressButton(CARD_NAME, 2);

  expect(listRouteNames()).toEqual(['Tabs', 'ListingDetail']);
});

test.each([
  [/Profil predajcu/, 'Seller'],
  ['Fotka 1 z 1', 'PhotoViewer'],
  [/Napísať predajcovi/, 'SignIn'],
])(
  'a double tap on %s opens one %s screen',
  async (name, expectedRouteName) => {
    await pressButton(CARD_NAME);

    await pressButton(name, 2);

    expect(listRouteNames()).toEqual([
      'Tabs',
      'ListingDetail',
      expectedRouteName,
    ]);
  },
);

test('the status bar is light over the photo', async () => {
  await pressButton(CARD_NAME);

  expect(listStatusBarStyles()).toEqual(['dark-content', 'light-content']);
});

test("a screen over the listing has the theme's status bar", async () => {
  await pressButton(CARD_NAME);

  await pressButton(/Profil predajcu/);

  expect(listStatusBarStyles()).toEqual(['dark-content']);
});
