export const account = {
  sections: { signIn: 'Sign-in details', alarms: 'Alarms', app: 'App' },
  messaging: { title: 'Messaging account', linked: 'Linked', notLinked: 'Not linked' },
  currentValue: 'Current',
  profile: {
    title: 'Profile',
    edit: 'Edit username and company',
    company: 'Company',
    companyHint: 'Optional.',
  },
  email: {
    intro:
      'You sign in with this address, and others use it to share panels with you. A change signs out your other phones.',
    label: 'New e-mail address',
    done: 'E-mail address saved.',
  },
  phone: {
    intro: 'You sign in with this number, and others use it to share panels with you.',
    label: 'New mobile number',
    done: 'Mobile number saved.',
  },
  password: {
    title: 'Change Password',
    intro: 'This phone stays signed in. Your other phones will be signed out.',
    forgottenHint: 'If you have forgotten it, sign out and choose “Forgot password?”.',
    done: 'Password changed.',
  },
  appearance: {
    title: 'Appearance',
    intro: 'Panel screens always keep their own colours.',
    system: 'Same as the phone',
    dark: 'Dark',
    light: 'Light',
  },
  language: {
    title: 'Language',
    intro: 'Codes and alarm messages are sent to you in this language too.',
    system: 'Same as the phone',
    en: 'English',
    zh: '简体中文',
  },
  signOut: {
    title: 'Sign Out',
    question: 'Sign out?',
    message:
      'Your saved lists are removed from this phone, and your local panels stay. Signing in again needs a connection to the server.',
  },
  deletion: {
    title: 'Delete account',
    intro: 'Enter your password first. You then see what will be deleted, and can still go back.',
    consequences:
      'Your profile, groups, projects, messages and messaging link are deleted, and you leave every panel shared with you. Your entries in activity logs become anonymous. Local panels stay on this phone.',
    ownedPanels_one: 'The panel that you own will be deleted too',
    ownedPanels_other: 'The {{count}} panels that you own will be deleted too',
    transferFirst:
      'Guests lose access, and anyone with the label can add the panel again. To keep one in use, transfer it to a guest first.',
    noPanels: 'You own no panels, so nobody else loses access.',
    guestCount_one: '1 guest',
    guestCount_other: '{{count}} guests',
    question: 'Delete your account?',
    questionWithPanels_one: 'Delete your account and 1 panel?',
    questionWithPanels_other: 'Delete your account and {{count}} panels?',
    irreversible: 'This cannot be undone.',
    done: 'Your account was deleted.',
  },
};
