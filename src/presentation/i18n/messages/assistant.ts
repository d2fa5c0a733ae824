export const assistant = {
  sk: {
    intro: {
      title: 'S čím vám poradím?',
      body: 'Pomôžem s výberom, odhadnem cenu a poviem, čo si pred kúpou overiť. Som AI, tovar nevidím a môžem sa mýliť.',
    },
    generalPrompts: {
      choose: 'Ako vybrať kočík?',
      price: 'Koľko stojí bicykel?',
      payment: 'Ako bezpečne zaplatiť?',
    },
    listingPrompts: {
      choose: 'Čo si mám overiť?',
      price: 'Je cena primeraná?',
      payment: 'Ako bezpečne zaplatiť?',
    },
    placeholder: 'Opýtajte sa poradcu',
    thinking: 'Poradca premýšľa…',
    unpin: 'Odopnúť inzerát',
    unavailable: 'Poradca je nedostupný, skúste to neskôr',
    offline: 'Poradca potrebuje pripojenie na internet.',
    safety: {
      title: 'Stretnite sa na verejnom mieste.',
      body: 'Plaťte až pri prevzatí. Neposielajte peniaze vopred a údaje z karty nikomu nedávajte.',
    },
    clear: {
      title: 'Vymazať rozhovor?',
      body: 'Rozhovor s poradcom je uložený iba v tomto telefóne.',
      action: 'Vymazať rozhovor',
    },
  },
  en: {
    intro: {
      title: 'How can I help?',
      body: 'I help you choose, suggest prices and tell you what to check before buying. I am an AI: I cannot see the item, and I can be wrong.',
    },
    generalPrompts: {
      choose: 'How do I choose a stroller?',
      price: 'How much is a bike?',
      payment: 'How do I pay safely?',
    },
    listingPrompts: {
      choose: 'What should I check?',
      price: 'Is the price fair?',
      payment: 'How do I pay safely?',
    },
    placeholder: 'Ask the assistant',
    thinking: 'The assistant is thinking…',
    unpin: 'Unpin the listing',
    unavailable: 'Assistant unavailable, try later',
    offline: 'The assistant needs an internet connection.',
    safety: {
      title: 'Meet in a public place.',
      body: 'Pay only on handover. Never send money in advance or share your card details.',
    },
    clear: {
      title: 'Clear this chat?',
      body: 'Your chat with the assistant is stored only on this phone.',
      action: 'Clear chat',
    },
  },
};
