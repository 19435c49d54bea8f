import { z } from 'zod';

import { failWith } from './codes';
import { asciiInputSchema, removeSeparators } from './text';

const LABEL_URL_PATTERN = /^panelhand:\/\/add\/?\?(.+)$/i;

/** Serials and keys are stored and compared in upper case, without spaces or dashes. */
const labelFieldSchema = asciiInputSchema.overwrite(removeSeparators).toUpperCase();

export const serialSchema = labelFieldSchema.regex(/^[A-Z\d]{4,32}$/, failWith('serialInvalid'));
export const keySchema = labelFieldSchema.regex(/^[A-Z\d]{8,64}$/, failWith('keyInvalid'));
export const labelSchema = z.object({ serial: serialSchema, key: keySchema });

export type Label = z.infer<typeof labelSchema>;

export function formatLabelUrl({ serial, key }: Label): string {
  return `panelhand://add?serial=${serial}&key=${key}`;
}

/** Returns null if `text` is not the content of a panel's QR code. */
export function parseLabelUrl(text: string): Label | null {
  const query = LABEL_URL_PATTERN.exec(text.trim())?.[1];
  if (!query) return null;
  const parameters = new URLSearchParams(query.toLowerCase());
  const label = { serial: parameters.get('serial'), key: parameters.get('key') };
  return labelSchema.safeParse(label).data ?? null;
}
