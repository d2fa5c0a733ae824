export const chat = {
  sk: {
    composer: {
      placeholder: 'Napíšte správu',
      send: 'Odoslať',
      tooLong:
        'Správa je pridlhá ({{length}} z {{maxLength}} znakov). Skráťte ju.',
      attachPhoto: 'Priložiť fotku',
      removePhoto: 'Odstrániť fotku',
    },
    inbox: {
      guestTitle: 'Dohodnite sa priamo',
      guestBody: 'Prihláste sa a píšte si s predajcami aj záujemcami.',
      emptyTitle: 'Zatiaľ žiadne správy',
      emptyBody:
        'Otvorte inzerát a napíšte predajcovi. Nájdete tu aj správy k vašim inzerátom.',
      browse: 'Prezrieť inzeráty',
      ownListing: 'Váš inzerát',
      ownPrefix: 'Vy:',
      unread: 'neprečítané: {{count}}',
    },
    thread: {
      title: 'Konverzácia',
      emptyTitle: 'Napíšte prvú správu',
      emptyBody: 'Opýtajte sa na stav a dohodnite si osobné prevzatie.',
      safetyTip: 'Stretnite sa na verejnom mieste a plaťte až pri prevzatí.',
      missingTitle: 'Konverzácia nie je dostupná',
      missingBody: 'Buď už neexistuje, alebo patrí k inému účtu.',
      openInbox: 'Prejsť na správy',
      offlineTitle: 'Písať môžete aj offline',
      offlineBody: 'Po pripojení správu odošleme a načítame konverzáciu.',
      listingUnavailable: 'Inzerát už nie je dostupný',
    },
    photo: 'Fotka',
    photoRemoved: 'Fotka bola odstránená.',
    openPhoto: 'Zobraziť fotku',
    delivery: { sent: 'Odoslané', read: 'Prečítané', failed: 'Neodoslané' },
    refused: 'Túto správu nemožno doručiť.',
    failureBlocksQueue:
      'Ďalšie správy počkajú, kým ju odošlete alebo zahodíte.',
    scam: {
      title: 'Pozor, môže ísť o podvod.',
      body: 'Neotvárajte odkazy, nezadávajte údaje z karty a neplaťte vopred.',
    },
    restrictions: {
      closed: 'Inzerát je ukončený. Konverzáciu si môžete čítať do {{date}}.',
      unavailable: 'Inzerát už nie je v ponuke. Konverzácia je len na čítanie.',
      deletedUser: 'Tento účet bol vymazaný. Konverzácia je len na čítanie.',
      blocked: 'Tohto používateľa ste zablokovali.',
      paused:
        'Začali ste priveľa nových konverzácií. Ďalšiu môžete začať {{retryTime}}.',
    },
    block: {
      action: 'Zablokovať používateľa',
      title: 'Zablokovať používateľa?',
      body: '{{name}} vám nebude môcť písať pri žiadnom inzeráte. Blokovanie môžete kedykoľvek zrušiť.',
      confirm: 'Zablokovať',
      undo: 'Odblokovať',
      undoAction: 'Odblokovať používateľa',
    },
    quickReplies: {
      askAvailable: 'Je to ešte aktuálne?',
      askViewing: 'Kedy sa môžem prísť pozrieť?',
      askMeeting: 'Kde sa stretneme?',
      confirmAvailable: 'Áno, je to aktuálne.',
      confirmReserved: 'Momentálne je to rezervované.',
      askTime: 'Kedy vám to vyhovuje?',
      thank: 'Ďakujem!',
    },
  },
  en: {
    composer: {
      placeholder: 'Write a message',
      send: 'Send',
      tooLong:
        'The message is too long ({{length}} of {{maxLength}} characters). Shorten it.',
      attachPhoto: 'Attach a photo',
      removePhoto: 'Remove the photo',
    },
    inbox: {
      guestTitle: 'Deal directly',
      guestBody: 'Sign in to message sellers and buyers.',
      emptyTitle: 'No messages yet',
      emptyBody:
        'Open a listing and message the seller. Messages about your own listings appear here too.',
      browse: 'Browse listings',
      ownListing: 'Your listing',
      ownPrefix: 'You:',
      unread: 'unread: {{count}}',
    },
    thread: {
      title: 'Conversation',
      emptyTitle: 'Write the first message',
      emptyBody: 'Ask about the condition and arrange a handover in person.',
      safetyTip: 'Meet in a public place and pay only on handover.',
      missingTitle: 'Conversation not available',
      missingBody: 'It no longer exists, or it belongs to another account.',
      openInbox: 'Go to Messages',
      offlineTitle: 'You can write offline',
      offlineBody:
        'Once you are online, your message is sent and the conversation loads.',
      listingUnavailable: 'The listing is no longer available',
    },
    photo: 'Photo',
    photoRemoved: 'The photo was removed.',
    openPhoto: 'View the photo',
    delivery: { sent: 'Sent', read: 'Read', failed: 'Not sent' },
    refused: 'This message cannot be delivered.',
    failureBlocksQueue: 'Later messages wait until you send or discard it.',
    scam: {
      title: 'Careful, this may be a scam.',
      body: 'Do not open links, enter card details or pay in advance.',
    },
    restrictions: {
      closed:
        'The listing has ended. You can read this conversation until {{date}}.',
      unavailable:
        'The listing is no longer on offer. This conversation is read-only.',
      deletedUser: 'This account was deleted. This conversation is read-only.',
      blocked: 'You have blocked this member.',
      paused:
        'You have started too many new conversations. You can start another {{retryTime}}.',
    },
    block: {
      action: 'Block this member',
      title: 'Block this member?',
      body: '{{name}} will not be able to message you about any listing. You can unblock them at any time.',
      confirm: 'Block',
      undo: 'Unblock',
      undoAction: 'Unblock this member',
    },
    quickReplies: {
      askAvailable: 'Is it still available?',
      askViewing: 'When can I come and see it?',
      askMeeting: 'Where shall we meet?',
      confirmAvailable: 'Yes, it is available.',
      confirmReserved: 'It is reserved at the moment.',
      askTime: 'What time suits you?',
      thank: 'Thank you!',
    },
  },
};
