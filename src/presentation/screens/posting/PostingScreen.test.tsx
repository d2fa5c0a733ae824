import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, settleApp } from '../../../../test/support/renderApp';
import { navigationRef } from '../../navigation/routes';

/** Version 1 of the saved format, which later releases must open. */
const SAVED_DRAFT = {
  listingId: 'listing',
  kind: 'new',
  photos: [{ localId: 'photo', width: 800, height: 600, isUploaded: false }],
  sellerText: 'Predám kočík, ako nový, 180 €',
  sellerValues: { priceText: '25,25', description: 'Ponúkam kočík.' },
  aiReview: {
    generatedText: 'Ponúkam kočík.',
    ownText: 'Môj text',
    isChecked: true,
  },
  hasEarlierAiText: false,
};

const openSavedDraft = async step => {
  const state = {
    drafts: [{ ...SAVED_DRAFT, step }],
    lastLocation: { town: 'Martin', lat: 49.07, lng: 18.92 },
    unusedLocalIds: [],
  };
  await AsyncStorage.setItem(
    'tumas.drafts',
    JSON.stringify({ version: 1, state }),
  );
  await renderApp();
  act(() => navigationRef.navigate('Posting'));
  await settleApp();
};

const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleApp();
};

it('reopens a saved draft at its step', async () => {
  await openSavedDraft('details');
  expect(screen.getByLabelText('Cena (€)')).toHaveDisplayValue('25,25');
});

it('offers the last town', async () => {
  await openSavedDraft('details');
  expect(
    screen.getByRole('button', { name: 'Obec: Martin' }),
  ).toBeOnTheScreen();
});

it('disables Publish and says why without a MediaStore', async () => {
  await openSavedDraft('preview');
  expect(screen.getByRole('button', { name: 'Zverejniť' })).toBeDisabled();
  expect(screen.getByText(/Úložisko fotiek zatiaľ nie je/)).toBeOnTheScreen();
});

it('requires a photo before the second step', async () => {
  await openSavedDraft('photos');
  await pressButton('Odstrániť fotku 1');
  await pressButton('Ďalej');
  expect(screen.getByText('Pridajte aspoň jednu fotku.')).toBeOnTheScreen();
});

it('starts an empty draft after a confirmed discard', async () => {
  await openSavedDraft('preview');
  await pressButton('Zahodiť rozpísaný inzerát');
  await pressButton('Zahodiť');
  expect(screen.getByLabelText('Napíšte pár viet')).toHaveDisplayValue('');
});

it("asks before the seller's old text replaces an edited AI text", async () => {
  await openSavedDraft('details');
  fireEvent.changeText(screen.getByLabelText('Popis'), 'Kočík s fusakom.');
  await pressButton('Vrátiť môj text');
  await pressButton('Zrušiť');
  expect(screen.getByLabelText('Popis')).toHaveDisplayValue('Kočík s fusakom.');
});
