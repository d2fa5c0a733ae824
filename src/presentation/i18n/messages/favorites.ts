export const favorites = {
  sk: {
    title: 'Obľúbené',
    add: 'Pridať do obľúbených',
    remove: 'Odobrať z obľúbených',
    count_one: '{{count}} inzerát',
    count_few: '{{count}} inzeráty',
    count_many: '{{count}} inzerátu',
    count_other: '{{count}} inzerátov',
    priceDrop: 'Zľava {{amount}}',
    unavailableBadge: 'Nedostupné',
    limitReached:
      'Máte uložených {{maxFavoriteCount}} inzerátov, viac sa nezmestí. Ak chcete pridať ďalší, niektorý odstráňte.',
    omitted_one:
      'Do obľúbených sa zmestí {{maxFavoriteCount}} inzerátov. {{count}} z tohto telefónu sme nepridali.',
    omitted_few:
      'Do obľúbených sa zmestí {{maxFavoriteCount}} inzerátov. {{count}} najstaršie z tohto telefónu sme nepridali.',
    omitted_many:
      'Do obľúbených sa zmestí {{maxFavoriteCount}} inzerátov. {{count}} z tohto telefónu sme nepridali.',
    omitted_other:
      'Do obľúbených sa zmestí {{maxFavoriteCount}} inzerátov. {{count}} najstarších z tohto telefónu sme nepridali.',
    guestHint:
      'Obľúbené máte len v tomto telefóne. Po prihlásení ich uvidíte všade.',
    placeholder: {
      unavailable: 'Inzerát už nie je dostupný',
      offline: 'Načíta sa po pripojení',
      failed: 'Nepodarilo sa načítať',
    },
    empty: {
      title: 'Zatiaľ žiadne obľúbené',
      body: 'Ťuknite na srdiečko pri inzeráte a uložíme vám ho sem na neskôr.',
      action: 'Prezrieť inzeráty',
    },
  },
  en: {
    title: 'Favorites',
    add: 'Add to favorites',
    remove: 'Remove from favorites',
    count_one: '{{count}} listing',
    count_other: '{{count}} listings',
    priceDrop: '{{amount}} off',
    unavailableBadge: 'Unavailable',
    limitReached:
      'You have saved {{maxFavoriteCount}} listings, which is the limit. Remove one to add another.',
    omitted_one:
      'Favorites hold up to {{maxFavoriteCount}} listings. {{count}} from this phone was left out.',
    omitted_other:
      'Favorites hold up to {{maxFavoriteCount}} listings. The {{count}} oldest from this phone were left out.',
    guestHint:
      'Your favorites are on this phone only. Sign in to see them everywhere.',
    placeholder: {
      unavailable: 'No longer available',
      offline: 'Loads when you are online',
      failed: 'Could not load',
    },
    empty: {
      title: 'No favorites yet',
      body: 'Tap the heart on a listing and you will find it here.',
      action: 'Browse listings',
    },
  },
};
