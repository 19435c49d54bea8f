import Papa from 'papaparse';
import { z } from 'zod';

import { labelSchema } from '@/shared/validation/label';

import type { UnitCredentials } from '../../functions/src/units/unit';
import { formatKey } from './credentials';

const factoryFileSchema = z.array(labelSchema.extend({ secret: z.string().min(1) }));

export function formatFactoryFile(units: UnitCredentials[]): string {
  const data = units.map(({ serial, key, secret }) => [serial, formatKey(key), secret]);
  return `${Papa.unparse({ fields: ['serial', 'key', 'secret'], data }, { newline: '\n' })}\n`;
}

/** Returns undefined unless `text` is a factory file. */
export function parseFactoryFile(text: string): UnitCredentials[] | undefined {
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return factoryFileSchema.safeParse(data).data;
}
