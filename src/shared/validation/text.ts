import { z } from 'zod';

import { failWith } from './codes';

/** firestore.rules repeats these limits for the fields that clients write directly. */
export const MAX_LENGTH = {
  username: 40,
  company: 80,
  deviceName: 60,
  notes: 2000,
  groupName: 30,
  projectName: 80,
  projectVersion: 32,
} as const;

const MAX_ASCII_INPUT_LENGTH = 2048;

/** Zero-width and direction marks, which contact apps add to copied numbers and addresses. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Converts full-width characters to ASCII, and removes invisible marks and outer whitespace. */
export function normalizeAsciiInput(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replaceAll('。', '.').trim();
}

export function removeSeparators(text: string): string {
  return text.replace(/[\s\-\u2010-\u2015\u2212]/g, '');
}

/** The base of required fields that hold a technical value, such as an address or a code. */
export const asciiInputSchema = z
  .string()
  .max(MAX_ASCII_INPUT_LENGTH, failWith('tooLong'))
  .overwrite(normalizeAsciiInput)
  .min(1, failWith('required'));

/** Returns the schema of a single line of free text, with whitespace runs collapsed. */
export function createLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .max(maxLength, failWith('tooLong'));
}

export function createNameSchema(maxLength: number) {
  const hasVisibleText = (text: string) => normalizeAsciiInput(text) !== '';
  return createLineSchema(maxLength).refine(hasVisibleText, failWith('required'));
}

export const usernameSchema = createNameSchema(MAX_LENGTH.username);
export const companySchema = createLineSchema(MAX_LENGTH.company);
export const deviceNameSchema = createNameSchema(MAX_LENGTH.deviceName);
export const groupNameSchema = createNameSchema(MAX_LENGTH.groupName);
export const notesSchema = z.string().trim().max(MAX_LENGTH.notes, failWith('tooLong'));
