import type { ValidationCode } from '@/shared/validation/codes';

export const validation = {
  required: 'Fill in this field.',
  tooLong: 'This is too long.',
  tooLongWithLimit: 'Use at most {{maxLength}} characters.',
  emailInvalid: 'Enter an e-mail address such as name@example.com.',
  phoneInvalid: 'This is not a valid mobile number. Check the digits.',
  phoneCountryCodeMissing: 'Start with the country code, such as +49 or +86.',
  identifierInvalid: 'Enter an e-mail address, or a mobile number with its country code.',
  passwordLength: 'Use 8 to 32 characters.',
  passwordComposition: 'Use at least one letter and one digit.',
  codeInvalid: 'The code has 6 digits.',
  hostInvalid: 'Enter an IPv4 address or a domain, such as hmi.example.com.',
  ipInvalid: 'Enter an IPv4 address such as 192.168.1.10.',
  portInvalid: 'Enter a port from 1 to 65535.',
  httpsUrlInvalid: 'Enter an address that starts with https://.',
  serialInvalid: 'A serial has 4 to 32 letters and digits.',
  keyInvalid: 'A key has at least 8 letters and digits.',
} satisfies Record<ValidationCode | 'tooLongWithLimit', string>;
