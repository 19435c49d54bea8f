export const auth = { signIn: 'Sign In', identifier: 'Phone or e-mail', password: 'Password' };
