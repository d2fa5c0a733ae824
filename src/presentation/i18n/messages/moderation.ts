export const moderation = {
  sk: {
    title: 'Moderovanie',
    reasons: {
      scam: 'Podvod',
      prohibited: 'Zakázaný tovar',
      wrongCategory: 'Nesprávna kategória',
      other: 'Iný dôvod',
    },
    report: {
      title: 'Nahlásiť inzerát',
      reason: 'Čo s ním nie je v poriadku?',
      note: 'Poznámka (nepovinná)',
      noteHint: 'Predajca sa nedozvie, kto inzerát nahlásil.',
      send: 'Odoslať nahlásenie',
      sent: 'Ďakujeme, inzerát preverí moderátor.',
      alreadyReported:
        'Tento inzerát ste už nahlásili. Ďakujeme, jedno nahlásenie stačí.',
      offline:
        'Ste offline. Poznámka zostane uložená, odošlite ju po pripojení.',
      paused:
        'Za deň môžete nahlásiť najviac {{reportsPerDay}} inzerátov. Ďalší môžete nahlásiť {{retryTime}}.',
    },
    noAccess: {
      title: 'Len pre moderátorov',
      body: 'Táto časť je dostupná po prihlásení účtom moderátora.',
    },
    sections: {
      reports: 'Nahlásené',
      hidden: 'Skryté',
      rounds: 'Charita',
      team: 'Tím',
    },
    queue: {
      emptyTitle: 'Všetko je vybavené',
      emptyBody: 'Nové nahlásenia sa tu zobrazia samy.',
      noHiddenTitle: 'Žiadne skryté inzeráty',
      noHiddenBody: 'Inzerát, ktorý skryjete, tu môžete obnoviť.',
      missingListing: 'Inzerát už neexistuje',
      hiddenReason: 'Dôvod skrytia: {{reason}}',
      chooseReason: 'Aký dôvod uvidí predajca?',
      hide: 'Skryť',
      restore: 'Obnoviť',
      dismiss: 'Zamietnuť',
      done: {
        hide: 'Inzerát je skrytý.',
        restore: 'Inzerát je znova zverejnený.',
        dismiss: 'Nahlásenie je zamietnuté.',
      },
    },
    team: {
      title: 'Moderátori',
      body: 'Moderátor skrýva inzeráty, upravuje charitu a spravuje tím. Zmena platí okamžite.',
      email: 'E-mail člena',
      promote: 'Udeliť rolu moderátora',
      demote: 'Odobrať rolu moderátora',
      promoted: 'Účet {{email}} má rolu moderátora.',
      demoted: 'Účet {{email}} už nemá rolu moderátora.',
    },
    validation: {
      reasonRequired: 'Vyberte dôvod.',
      noteTooLong: 'Poznámka môže mať najviac {{reportNoteMaxLength}} znakov.',
      unknownEmail: 'Člen s týmto e-mailom neexistuje.',
      ownRole: 'Vašu rolu môže zmeniť len iný moderátor.',
    },
  },
  en: {
    title: 'Moderation',
    reasons: {
      scam: 'Scam',
      prohibited: 'Prohibited item',
      wrongCategory: 'Wrong category',
      other: 'Other',
    },
    report: {
      title: 'Report listing',
      reason: 'What is wrong with it?',
      note: 'Note (optional)',
      noteHint: 'The seller will not learn who reported the listing.',
      send: 'Send report',
      sent: 'Thank you. A moderator will review the listing.',
      alreadyReported:
        'You have already reported this listing. Thank you, one report is enough.',
      offline:
        'You are offline. Your note stays saved; send it once you are connected.',
      paused:
        'You can report up to {{reportsPerDay}} listings a day. You can report another {{retryTime}}.',
    },
    noAccess: {
      title: 'Moderators only',
      body: "This section is available when signed in with a moderator's account.",
    },
    sections: {
      reports: 'Reports',
      hidden: 'Hidden',
      rounds: 'Charity',
      team: 'Team',
    },
    queue: {
      emptyTitle: 'All done',
      emptyBody: 'New reports appear here by themselves.',
      noHiddenTitle: 'No hidden listings',
      noHiddenBody: 'A listing that you hide can be restored here.',
      missingListing: 'The listing no longer exists',
      hiddenReason: 'Hidden for: {{reason}}',
      chooseReason: 'Which reason will the seller see?',
      hide: 'Hide',
      restore: 'Restore',
      dismiss: 'Dismiss',
      done: {
        hide: 'The listing is hidden.',
        restore: 'The listing is public again.',
        dismiss: 'The report is dismissed.',
      },
    },
    team: {
      title: 'Moderators',
      body: 'A moderator hides listings, edits charity rounds and manages the team. A change applies at once.',
      email: "Member's e-mail",
      promote: 'Give the moderator role',
      demote: 'Take the moderator role',
      promoted: '{{email}} is a moderator.',
      demoted: '{{email}} is no longer a moderator.',
    },
    validation: {
      reasonRequired: 'Choose a reason.',
      noteTooLong:
        'The note can have at most {{reportNoteMaxLength}} characters.',
      unknownEmail: 'No member has this e-mail.',
      ownRole: 'Only another moderator can change your role.',
    },
  },
};
