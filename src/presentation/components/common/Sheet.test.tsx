import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, settleApp } from '../../../../test/support/renderApp';
import { navigationRef } from '../../navigation/routes';

// Metro loads the library's source. Its CommonJS build has worklets that cannot run.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
jest
  .spyOn(require('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue(() => 1);

const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleApp();
};

const openScreen = async name => {
  act(() => navigationRef.navigate(name));
  await settleApp();
};

const queryProfileHeading = () =>
  screen.queryByRole('heading', { name: 'Profil' });

beforeEach(async () => {
  await renderApp();
  await openScreen('Profile');
  await pressButton(/^Jazyk/);
  expect(screen.getByText('English')).toBeOnTheScreen();
});

it('hides the screen behind it from screen readers', () => {
  expect(queryProfileHeading()).toBeNull();
});

it('exposes the screen again when it closes', async () => {
  await pressButton('Zavrieť');
  expect(queryProfileHeading()).toBeOnTheScreen();
});

// Jest computes no layout, so the opening animation never starts.
it('disappears when it closes before its opening animation', async () => {
  await pressButton('Zavrieť');
  expect(screen.queryByText('English')).toBeNull();
});

it('closes when another screen opens', async () => {
  await openScreen('Search');
  expect(screen.queryByText('English')).toBeNull();
});

it('does not close the next picker when its closing animation ends', async () => {
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal.type).props;
  await pressButton('Zavrieť');
  await pressButton(/^Zvolená obec/);

  act(() => onDismiss());

  expect(screen.getByText('Vyberte obec')).toBeOnTheScreen();
});
