export const home = {
  sk: {
    search: 'Hľadať',
    searchExample: 'horský bicykel do 300 eur',
    profile: 'Profil',
    chooseLocation: 'Zvoliť obec',
    giveawayHint: 'Veci zadarmo, stačí si po ne prísť',
    newest: 'Najnovšie na Slovensku',
    welcome: {
      title: 'Vitajte!',
      body: 'Inzeráty sú zadarmo a províziu si neberieme. Plaťte až pri osobnom prevzatí.',
      dismiss: 'Skryť privítanie',
    },
    empty: {
      title: 'Zatiaľ tu nič nie je',
      body: 'Pridajte prvý inzerát. Je to zadarmo.',
      action: 'Pridať inzerát',
    },
  },
  en: {
    search: 'Search',
    searchExample: 'mountain bike under 300',
    profile: 'Profile',
    chooseLocation: 'Choose town',
    giveawayHint: 'Free things, just come and collect them',
    newest: 'Newest in Slovakia',
    welcome: {
      title: 'Welcome!',
      body: 'Posting is free and we take no commission. Pay only on handover.',
      dismiss: 'Dismiss the welcome',
    },
    empty: {
      title: 'Nothing here yet',
      body: 'Post the first listing. It is free.',
      action: 'Post a listing',
    },
  },
};
