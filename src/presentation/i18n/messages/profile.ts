const languages = { sk: 'Slovenčina', en: 'English' };

export const profile = {
  sk: {
    title: 'Profil',
    guest: {
      title: 'Nie ste prihlásení',
      body: 'Prezerať a ukladať inzeráty môžete aj bez účtu.',
    },
    editName: 'Zmeniť meno',
    myListings: 'Moje inzeráty',
    charity: 'Charita',
    charityHint: 'Rozhodnite, kam pôjde 5 % nášho zisku',
    moderation: 'Moderovanie',
    location: {
      title: 'Prístup k polohe',
      granted: 'Povolený',
      requestable: 'Zatiaľ nepovolený',
      blocked: 'Zamietnutý, zmeníte ho v nastaveniach',
    },
    chosenTown: 'Zvolená obec',
    noTown: 'Žiadna',
    language: 'Jazyk',
    languages,
    signOut: {
      action: 'Odhlásiť sa',
      title: 'Niečo ešte nie je odoslané',
      body: 'Odhlásením sa z tohto telefónu vymažú neodoslané správy, zmeny aj rozpísané inzeráty.',
      confirm: 'Vymazať a odhlásiť sa',
    },
    about: {
      title: 'O aplikácii',
      version: 'Verzia {{version}}',
      tagline: 'Kupujte, predávajte a darujte bez provízií.',
      terms: 'Podmienky používania',
      privacy: 'Ochrana súkromia',
      contact: 'Kontakt',
      credits: 'Zdroje údajov',
      townsCredit:
        'Zoznam obcí a ich súradnice: GeoNames (CC BY 4.0). Názvy opravené podľa údajov Štatistického úradu SR (CC BY 4.0).',
      assetsCredit:
        'Písmo: Noto Sans (SIL OFL 1.1). Ikony: Material Design Icons (Apache 2.0).',
    },
    deleteAccount: {
      title: 'Vymazať účet',
      warning: 'Vymazanie účtu sa nedá vrátiť.',
      removedTitle: 'Čo vymažeme',
      removedBody:
        'Vaše meno a e-mail, inzeráty, všetky fotky (aj zo správ), obľúbené a hlas v prebiehajúcom hlasovaní.',
      keptTitle: 'Čo zostane',
      keptBody:
        'Text vašich správ zostane ľuďom, ktorým ste písali. Namiesto mena uvidia „Vymazaný používateľ“.',
      passwordHint: 'Pre istotu znova zadajte svoje heslo.',
      wrongPassword: 'Nesprávne heslo.',
      submit: 'Natrvalo vymazať účet',
      done: 'Váš účet sme vymazali.',
    },
  },
  en: {
    title: 'Profile',
    guest: {
      title: 'You are not signed in',
      body: 'You can browse and save listings without an account.',
    },
    editName: 'Change name',
    myListings: 'My listings',
    charity: 'Charity',
    charityHint: 'Decide where 5% of our profit goes',
    moderation: 'Moderation',
    location: {
      title: 'Location permission',
      granted: 'Allowed',
      requestable: 'Not allowed yet',
      blocked: 'Denied, change it in Settings',
    },
    chosenTown: 'Chosen town',
    noTown: 'None',
    language: 'Language',
    languages,
    signOut: {
      action: 'Sign out',
      title: 'Something is still unsent',
      body: 'Signing out deletes unsent messages, changes and draft listings from this phone.',
      confirm: 'Delete and sign out',
    },
    about: {
      title: 'About',
      version: 'Version {{version}}',
      tagline: 'Buy, sell and give away with no commission.',
      terms: 'Terms of use',
      privacy: 'Privacy policy',
      contact: 'Contact',
      credits: 'Data credits',
      townsCredit:
        'Towns and their coordinates: GeoNames (CC BY 4.0). Names corrected with data of the Statistical Office of the Slovak Republic (CC BY 4.0).',
      assetsCredit:
        'Typeface: Noto Sans (SIL OFL 1.1). Icons: Material Design Icons (Apache 2.0).',
    },
    deleteAccount: {
      title: 'Delete account',
      warning: 'Deleting your account cannot be undone.',
      removedTitle: 'What we delete',
      removedBody:
        'Your name and e-mail, listings, all photos (in messages too), favorites and your vote in the open round.',
      keptTitle: 'What stays',
      keptBody:
        'The text of your messages stays with the people you wrote to. They see “Deleted user” in place of your name.',
      passwordHint: 'Enter your password again to confirm.',
      wrongPassword: 'Wrong password.',
      submit: 'Delete account permanently',
      done: 'Your account has been deleted.',
    },
  },
};
