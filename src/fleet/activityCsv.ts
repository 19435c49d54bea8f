import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import type { TimeFormatter } from '@/lib/formatTime';
import type { Activity } from '@/shared/documents/activity';

import { describeActivity } from './describeActivity';

const COLUMNS = [
  'time',
  'timeZone',
  'panel',
  'event',
  'actor',
  'subject',
  'duration',
  'details',
] as const;

/** Without a byte order mark, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet may convert to a formula, a number, a date or a Boolean. */
const CONVERTIBLE_PATTERNS = [
  /^\P{L}/u,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d/i,
  /^(true|false)$/i,
];

/** Where the list separator is a semicolon, Excel starts a new cell there, even inside quotes. */
const FORMULA_AFTER_SEMICOLON = /;(?=[\s"]*[=+\-@])/g;

/** Adds the apostrophe that makes a spreadsheet keep `text` as text, where it would not. */
function escapeText(text: string): string {
  const prefix = CONVERTIBLE_PATTERNS.some((pattern) => pattern.test(text)) ? "'" : '';
  return prefix + text.replace(FORMULA_AFTER_SEMICOLON, ";'");
}

export function buildActivityCsv(
  deviceName: string,
  entries: Activity[],
  t: TFunction,
  formatter: TimeFormatter,
): string {
  const rows = entries.map((entry) => {
    const { label, actor, subject, details } = describeActivity(entry, t, formatter);
    const cells = {
      time: format(entry.occurredAt, 'yyyy-MM-dd HH:mm:ss'),
      timeZone: format(entry.occurredAt, "'UTC'xxx"),
      panel: escapeText(deviceName),
      event: label,
      actor: escapeText(actor),
      subject: escapeText(subject),
      duration: entry.type === 'operated' ? Math.round(entry.durationMs / 1000) : '',
      details,
    };
    return COLUMNS.map((column) => cells[column]);
  });
  const header = COLUMNS.map((column) => t(`activity.columns.${column}`));
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows]);
}
