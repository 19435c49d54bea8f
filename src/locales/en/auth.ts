export const auth = {
  kinds: { email: 'E-mail', phone: 'Phone' },
  labels: {
    identifier: 'Phone or e-mail',
    email: 'E-mail address',
    phone: 'Mobile number',
    username: 'Username',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
  },
  codeHints: {
    identifier: 'Start a mobile number with its country code, such as +49.',
    email: 'You get a code at this address.',
    phone: 'Start with the country code, such as +49. You get a code by SMS.',
  },
  usernameHint: 'People who share a panel with you see this name.',
  passwordHint: '8 to 32 characters, with a letter and a digit.',
  code: {
    label: 'Code',
    send: 'Send code',
    sentTo: 'A 6-digit code was sent to',
    validity: {
      email: 'It is valid for {{minutes}} minutes. Check your spam folder too.',
      phone: 'It is valid for {{minutes}} minutes.',
      webhook: 'It is valid for {{minutes}} minutes. Look for it in your chat.',
    },
    edit: { email: 'Edit address', phone: 'Edit number', webhook: 'Edit address' },
    resend: 'Resend code',
    resendIn: 'Resend in {{seconds}} s',
    resent: 'A new code was sent.',
  },
  signIn: {
    title: 'Sign In',
    method: 'Sign-in method',
    methods: { password: 'Password', code: 'SMS code' },
    forgotPassword: 'Forgot password?',
    toAddPanel: 'Sign in to add the panel {{serial}}.',
  },
  register: {
    title: 'Register',
    intro: 'You sign in with this address or number, and others use it to share panels with you.',
    method: 'Register with',
    submit: 'Create account',
    done: 'Account created. You can sign in now.',
  },
  reset: {
    title: 'Reset Password',
    intro:
      'Get a code at the mobile number or e-mail address of your account, then choose a new password. All your phones will be signed out.',
    submit: 'Set new password',
    done: 'Password changed. You can sign in now.',
  },
};
