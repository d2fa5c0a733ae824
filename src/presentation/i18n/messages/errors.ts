import type { ErrorCode } from '../../../domain/models/errors';

export const errors: Record<'sk' | 'en', Record<ErrorCode, string>> = {
  sk: {
    offline: 'Nedá sa spojiť so serverom. Skontrolujte pripojenie.',
    permissionDenied: 'Server túto akciu nepovolil.',
    notFound: 'Táto položka už neexistuje.',
    invalidInput: 'Zadané údaje nie sú platné. Skontrolujte ich.',
    conflict: 'Údaje sa medzitým zmenili. Skontrolujte ich a skúste to znova.',
    rateLimited: 'Dosiahli ste limit. Skúste to znova {{retryTime}}.',
    unavailable: 'Služba je nedostupná, skúste to neskôr.',
    unauthenticated: 'Na túto akciu sa musíte prihlásiť.',
    invalidCredentials: 'Nesprávny e-mail alebo heslo.',
    emailInUse: 'Účet s týmto e-mailom už existuje. Prihláste sa.',
    tooManyAttempts: 'Príliš veľa pokusov. Skúste to o pár minút.',
    invalidImage: 'Tento súbor nie je fotka.',
    uploadFailed: 'Fotku sa nepodarilo nahrať.',
    mediaStoreMissing: 'Úložisko fotiek zatiaľ nie je nastavené.',
    storageReadFailed:
      'Uložené údaje sa nedajú načítať. Reštartujte alebo aktualizujte aplikáciu.',
    storageWriteFailed: 'Do telefónu sa nedá ukladať. Uvoľnite v ňom miesto.',
    unknown: 'Niečo sa pokazilo. Skúste to znova.',
  },
  en: {
    offline: 'Cannot reach the server. Check your connection.',
    permissionDenied: 'The server did not allow this action.',
    notFound: 'This item no longer exists.',
    invalidInput: 'The details are not valid. Please check them.',
    conflict: 'The data has changed in the meantime. Check it and try again.',
    rateLimited: 'You have reached the limit. Try again {{retryTime}}.',
    unavailable: 'The service is unavailable, try later.',
    unauthenticated: 'Sign in to do this.',
    invalidCredentials: 'Wrong e-mail or password.',
    emailInUse: 'An account with this e-mail exists. Sign in instead.',
    tooManyAttempts: 'Too many attempts. Try again in a few minutes.',
    invalidImage: 'This file is not a picture.',
    uploadFailed: 'The photo could not be uploaded.',
    mediaStoreMissing: "Photo storage isn't set up yet.",
    storageReadFailed:
      'Cannot load your saved data. Restart or update the app.',
    storageWriteFailed: 'Cannot save to this phone. Free up some space.',
    unknown: 'Something went wrong. Try again.',
  },
};
