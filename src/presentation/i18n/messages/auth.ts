export const auth = {
  sk: {
    displayName: 'Meno',
    displayNameHint: 'Uvidia ho ostatní pri vašich inzerátoch a správach.',
    email: 'E-mail',
    password: 'Heslo',
    signIn: {
      title: 'Prihlásenie',
      subtitle: 'S účtom môžete predávať, písať správy a hlasovať.',
      forgotPassword: 'Zabudli ste heslo?',
      createAccount: 'Vytvoriť nový účet',
    },
    signUp: {
      title: 'Nový účet',
      subtitle: 'Zadarmo a bez provízií.',
      submit: 'Vytvoriť účet',
      haveAccount: 'Už mám účet',
    },
    passwordReset: {
      title: 'Obnova hesla',
      subtitle: 'Pošleme vám odkaz na nastavenie nového hesla.',
      submit: 'Poslať odkaz',
      sent: 'Ak pre {{email}} existuje účet, poslali sme naň odkaz. Pozrite aj priečinok so spamom.',
      backToSignIn: 'Späť na prihlásenie',
    },
    validation: {
      displayNameLength:
        'Meno musí mať {{displayNameMinLength}} až {{displayNameMaxLength}} znakov.',
      emailInvalid: 'Zadajte celú e-mailovú adresu.',
      passwordRequired: 'Zadajte heslo.',
      passwordTooShort: 'Heslo musí mať aspoň {{passwordMinLength}} znakov.',
    },
  },
  en: {
    displayName: 'Name',
    displayNameHint: 'Others see it on your listings and messages.',
    email: 'E-mail',
    password: 'Password',
    signIn: {
      title: 'Sign in',
      subtitle: 'With an account you can sell, send messages and vote.',
      forgotPassword: 'Forgot your password?',
      createAccount: 'Create a new account',
    },
    signUp: {
      title: 'New account',
      subtitle: 'Free, with no commission.',
      submit: 'Create account',
      haveAccount: 'I have an account',
    },
    passwordReset: {
      title: 'Reset password',
      subtitle: 'We will send you a link to set a new password.',
      submit: 'Send link',
      sent: 'If {{email}} has an account, we have sent it a link. Check your spam folder too.',
      backToSignIn: 'Back to sign-in',
    },
    validation: {
      displayNameLength:
        'A name has {{displayNameMinLength}} to {{displayNameMaxLength}} characters.',
      emailInvalid: 'Enter a complete e-mail address.',
      passwordRequired: 'Enter your password.',
      passwordTooShort:
        'A password has at least {{passwordMinLength}} characters.',
    },
  },
};
