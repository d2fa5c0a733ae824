export const postingSk = {
  titles: {
    photos: 'Čo predávate?',
    edit: 'Upraviť inzerát',
    details: 'Skontrolujte údaje',
    preview: 'Náhľad inzerátu',
  },
  progress: 'Krok {{stepNumber}} z {{stepCount}}',
  next: 'Ďalej',
  showPreview: 'Náhľad',
  publish: 'Zverejniť',
  saveChanges: 'Uložiť zmeny',
  edit: 'Upraviť',
  freeOfCharge: 'Inzerát je zadarmo a z predaja si nič neberieme.',
  draftSaved: 'Rozpísaný inzerát sme vám uložili.',
  signInHint: 'Pred zverejnením sa prihlásite. Inzerát zostane uložený.',
  offlineHint: 'Inzerát odošleme hneď, ako budete online.',
  paused:
    'Za deň môžete pridať najviac {{listingsPerDay}} inzerátov. Tento zostáva uložený a zverejniť ho môžete {{retryTime}}.',
  mediaStoreMissing:
    'Úložisko fotiek zatiaľ nie je nastavené, preto sa inzerát nedá zverejniť. Zostane uložený v telefóne.',
  photos: {
    camera: 'Odfotiť',
    gallery: 'Z galérie',
    cover: 'Titulná',
    name: 'Fotka {{number}}',
    coverName: 'Fotka 1, titulná',
    remove: 'Odstrániť fotku {{number}}',
    makeCover: 'Nastaviť ako titulnú',
    moveEarlier: 'Posunúť dopredu',
    moveLater: 'Posunúť dozadu',
    emptyHint: 'Pridajte 1 až {{maxPhotoCount}} fotiek. Prvá bude titulná.',
    reorderHint:
      '{{photoCount}} z {{maxPhotoCount}} · Fotku presuniete podržaním a potiahnutím.',
    required: 'Pridajte aspoň jednu fotku.',
    preparing: 'Pripravujeme fotky…',
    uploading: 'Nahráva sa fotka {{number}}',
    notUploaded: 'Nenahraná',
    uploadFailed_one: 'Fotku sa nepodarilo nahrať.',
    uploadFailed_few: '{{count}} fotky sa nepodarilo nahrať.',
    uploadFailed_many: '{{count}} fotky sa nepodarilo nahrať.',
    uploadFailed_other: '{{count}} fotiek sa nepodarilo nahrať.',
    problems: {
      invalidImage: 'Súbory, ktoré nie sú fotky, sme vynechali.',
      copyFailed:
        'Niektoré fotky sa nepodarilo skopírovať. Pridajte ich znova.',
      storageWriteFailed:
        'Fotku sa nepodarilo uložiť. Uvoľnite miesto v telefóne.',
    },
  },
  camera: {
    title: 'Fotoaparát',
    shutter: 'Spúšť',
    done: 'Hotovo',
    photoCount: '{{photoCount}} z {{maxPhotoCount}}',
    denied:
      'K fotoaparátu nemáme prístup. Povoľte ho v nastaveniach alebo vyberte fotky z galérie.',
    failed:
      'Fotoaparát sa nedá použiť. Skúste to znova alebo vyberte fotky z galérie.',
  },
  sellerText: {
    label: 'Napíšte pár viet',
    placeholder: 'Napríklad: Predám kočík Cybex, ako nový, 180 €, Trnava',
    hint: 'Názov, cenu a ostatné údaje z nich vyplníme za vás.',
    understood: 'Údaje z vášho textu',
  },
  fields: {
    title: 'Názov',
    priceText: 'Cena (€)',
    isGiveaway: 'Darujem zadarmo',
    location: 'Obec',
    category: 'Kategória',
    condition: 'Stav',
    description: 'Popis',
    choose: 'Vyberte',
    unspecified: 'Neuvedený',
    autofilled: 'Vyplnené z vášho textu',
    locationHint: 'Kupujúci uvidia len obec a približnú oblasť, nie adresu.',
  },
  similarPrices_one: '{{count}} podobný inzerát: {{range}}',
  similarPrices_few: '{{count}} podobné inzeráty: {{range}}',
  similarPrices_many: '{{count}} podobného inzerátu: {{range}}',
  similarPrices_other: '{{count}} podobných inzerátov: {{range}}',
  ai: {
    write: 'Napísať popis za mňa',
    disclosure:
      'Názov, kategóriu, stav, váš text a najviac tri fotky pošleme umelej inteligencii (AI).',
    checked: 'Text je skontrolovaný.',
    reviewReason: 'Napísala ho AI, pred zverejnením ho potvrďte alebo upravte.',
    reviewRequired: 'Popis napísala AI. Pred zverejnením ho skontrolujte.',
    showText: 'Zobraziť popis',
    restore: 'Vrátiť môj text',
    offline: 'AI potrebuje pripojenie. Popis môžete napísať aj sami.',
    unavailable: 'AI je teraz nedostupná. Skúste to neskôr.',
  },
  validation: {
    title: {
      tooShort: 'Názov musí mať aspoň {{titleMinLength}} znakov.',
      tooLong: 'Názov môže mať najviac {{titleMaxLength}} znakov.',
    },
    priceText: {
      empty: 'Zadajte cenu.',
      notANumber: 'Zadajte sumu v eurách, napríklad 25 alebo 25,50.',
      tooLow: 'Najnižšia cena je 0,01 €. Vec môžete aj darovať.',
      tooHigh: 'Najvyššia cena je 9 999 999 €.',
    },
    location: { empty: 'Vyberte obec.' },
    category: { empty: 'Vyberte kategóriu.' },
    condition: { empty: 'Vyberte stav.' },
    description: {
      tooLong: 'Popis môže mať najviac {{descriptionMaxLength}} znakov.',
    },
  },
  discardDraft: {
    action: 'Zahodiť rozpísaný inzerát',
    title: 'Zahodiť inzerát?',
    body: 'Jeho fotky aj text sa vymažú.',
  },
  discardChanges: {
    title: 'Zahodiť zmeny?',
    body: 'Inzerát zostane taký, aký bol.',
  },
  discardAiEdits: {
    title: 'Zahodiť upravený popis?',
    body: 'Nahradí ho text, ktorý ste mali pred použitím AI.',
  },
  replaceDraft: {
    title: 'Zahodiť rozpísaný inzerát?',
    body: 'Máte rozpísaný iný inzerát. Jeho fotky aj text sa vymažú.',
  },
  unavailable: {
    title: 'Tento inzerát nemôžete upraviť',
    body: 'Upraviť sa dajú len vlastné inzeráty, ktoré sú stále v ponuke.',
  },
  failedWrite: {
    publishListing: 'Inzerát sa nezverejnil.',
    editListing: 'Zmeny sa neuložili.',
  },
};
