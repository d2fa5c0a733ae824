import { STROLLER_TEXT } from '../support/draftBuilders';
import { getCards } from './support/actions';
import { test } from './support/auditFixtures';
import { createPhotoFile } from './support/postingActions';
import { createUniqueWord } from './support/testBackend';

const VARIANTS = [
  { language: 'sk', colorScheme: 'light' },
  { language: 'en', colorScheme: 'dark' },
];

for (const variant of VARIANTS) {
  test.describe(`accessible and translated in ${variant.colorScheme} ${variant.language}`, () => {
    test.use({ ...variant, permissions: ['camera'] });

    test("a guest's tabs, Profile and sign-in", async ({ page, app }) => {
      await page.goto('/');
      await app.auditPage(getCards(page));
      await app.pressButton('home:chooseLocation');
      await app.auditPage('location:title');
      await app.closeDialog();
      await app.pressControl('tab', 'tabs.Favorites');
      await app.auditPage('favorites:empty.title');
      await app.pressControl('tab', 'tabs.Messages');
      await app.auditPage('chat:inbox.guestTitle');
      await app.pressControl('tab', 'tabs.Assistant');
      await app.auditPage('assistant:intro.title');
      await app.pressButton('assistant:generalPrompts.payment');
      await app.auditPage('assistant:safety.title');
      await app.pressButton('assistant:clear.action');
      await app.auditPage('assistant:clear.title');
      await app.pressButton('actions.cancel');

      await app.pressControl('tab', 'tabs.Home');
      await app.pressButton('home:profile');
      await app.auditPage('profile:guest.title');
      await app.pressControl('button', 'profile:language');
      await app.auditPage(page.getByRole('dialog'));
      await app.closeDialog();
      await app.pressButton('profile:about.title');
      await app.auditPage('profile:about.credits');
      await app.pressButton('actions.back');
      await app.pressControl('button', 'profile:charity');
      await app.auditPage('charity:pastRounds');
      await app.pressButton('actions.back');

      await app.pressButton('actions.signIn');
      await app.auditPage('auth:signIn.forgotPassword');
      await app.pressButton('auth:signIn.forgotPassword');
      await app.auditPage('auth:passwordReset.submit');
      await app.pressButton('auth:passwordReset.backToSignIn');
      await app.pressButton('auth:signIn.createAccount');
      await app.pressButton('auth:signUp.submit');
      await app.auditPage('auth:validation.emailInvalid');
    });

    test('Search', async ({ page, app }) => {
      await page.goto('/search');
      await app.auditPage('search:start.categories');
      await app.fillField('search:input.label', 'horský bicykel do 300 eur');
      await app.auditPage(getCards(page));
      await page.keyboard.press('Enter');
      await app.auditPage('search:saved.save');
      await app.pressControl('button', 'search:filters.title');
      await app.auditPage('search:filters.apply');
      await app.closeDialog();
      await app.pressControl('button', 'search:sort.title');
      await app.auditPage('search:sort.nearest');
      await app.closeDialog();
      await app.fillField('search:input.label', createUniqueWord());
      await page.keyboard.press('Enter');
      await app.auditPage('search:empty.title');
      await page.context().setOffline(true);
      await app.pressButton('search:input.clear');
      await app.auditPage('offlineBanner');
    });

    test("a buyer's screens", async ({ page, app, seller, thread }) => {
      await thread.storeMessage(thread.buyer, 'Je to ešte aktuálne?');
      await thread.storeMessage(seller, 'Pošlite zálohu vopred na účet.');
      await app.signIn(thread.buyer);
      await app.pressControl('tab', 'tabs.Messages');
      await app.auditPage(page.getByTestId('conversation-row'));
      await page.getByTestId('conversation-row').click();
      await app.auditPage('chat:scam.title');
      await app.pressButton('chat:block.action');
      await app.auditPage('chat:block.title');
      await app.pressButton('actions.cancel');

      await page.getByRole('button', { name: 'Stolná lampa' }).click();
      await app.auditPage('listing:description');
      await app.pressFirstButton('favorites:add');
      await app.pressButton('listing:photo', { position: 1, total: 1 });
      await page.waitForURL(/\/photos\//);
      await app.auditPage(page.getByRole('button'));
      await page.goBack();
      await app.pressButton('listing:report');
      await app.auditPage('moderation:report.send');
      await app.closeDialog();
      await page.getByRole('button', { name: seller.displayName }).click();
      await app.auditPage('listing:seller.listings');
      await page.goto('/favorites');
      await app.auditPage(getCards(page));
    });

    test("a seller's screens", async ({ page, app, seller, listing }) => {
      await app.signIn(seller);
      await app.pressButton('home:profile');
      await app.auditPage(page.getByText(seller.displayName));
      await app.pressButton('profile:editName');
      await app.auditPage(page.getByRole('dialog'));
      await app.closeDialog();
      await app.pressButton('profile:deleteAccount.title');
      await app.auditPage('profile:deleteAccount.warning');
      await app.pressButton('actions.back');

      await app.pressButton('profile:myListings');
      await app.auditPage(getCards(page));
      await app.pressButton('listing:mine.manage', { title: listing.title });
      await app.auditPage('listing:actions.sold');
      await app.pressButton('listing:actions.deleted');
      await app.auditPage('listing:confirm.deleted.title');
      await app.pressButton('actions.cancel');
      await getCards(page).click();
      await app.auditPage('listing:description');
      await app.pressButton('listing:actions.sold');
      await app.auditPage('listing:confirm.sold.title');
    });

    test('posting', async ({ page, app }) => {
      await page.goto('/sell');
      await app.auditPage('posting:titles.photos');
      await app.pressButton('posting:photos.camera');
      await app.auditPage('posting:camera.done');
      await app.pressButton('posting:camera.done');
      const fileChooser = page.waitForEvent('filechooser');
      await app.pressButton('posting:photos.gallery');
      await (await fileChooser).setFiles(await createPhotoFile());
      await app.fillField('posting:sellerText.label', STROLLER_TEXT);
      await app.pressButton('posting:photos.coverName');
      await app.auditPage(page.getByRole('dialog'));
      await app.closeDialog();
      await app.auditPage('posting:photos.cover');

      await app.pressButton('posting:next');
      await app.auditPage('posting:titles.details');
      for (const fieldName of ['category', 'condition']) {
        await app.pressControl('button', `posting:fields.${fieldName}`);
        await app.auditPage(page.getByRole('dialog'));
        await app.closeDialog();
      }
      await app.pressButton('posting:ai.write');
      await app.auditPage('posting:ai.checked');
      await app.pressButton('posting:showPreview');
      await app.auditPage('posting:publish');
    });

    test("a moderator's screens", async ({ app, backend }) => {
      await app.signIn(await backend.createMember({ role: 'moderator' }));
      await app.pressButton('home:profile');
      await app.pressButton('profile:moderation');
      await app.auditPage('moderation:queue.dismiss');
      await app.pressFirstButton('moderation:queue.hide');
      await app.auditPage('moderation:queue.chooseReason');
      await app.closeDialog();
      await app.pressControl('radio', 'moderation:sections.hidden');
      await app.auditPage('moderation:sections.hidden');
      await app.pressControl('radio', 'moderation:sections.team');
      await app.auditPage('moderation:team.promote');

      await app.pressControl('radio', 'moderation:sections.rounds');
      await app.auditPage('charity:editor.addRound');
      await app.pressFirstButton('charity:states.voting');
      await app.auditPage('charity:editor.addCause');
      await app.pressButton('actions.back');
      await app.pressFirstButton('charity:states.closed');
      await app.auditPage('charity:editor.amount');
    });
  });
}
