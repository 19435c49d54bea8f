import { unzip } from 'es-toolkit';
import QRCode from 'qrcode';

import { formatLabelUrl, type Label } from '@/shared/validation/label';

import type { OutboxMessage } from '../functions/outbox';
import type { Panel } from '../panels/createPanel';
import { ACCOUNTS, getIdentifier, TEST_PASSWORD } from '../seed/accounts';
import { LOCAL_PASSWORD } from '../seed/fleet';

export function formatTable(heading: string, rows: string[][]): string {
  const widths = unzip(rows).map((column) => Math.max(...column.map((cell) => cell.length)));
  const lines = rows.map((row) => row.map((cell, index) => cell.padEnd(widths[index]!)).join('  '));
  return [heading, ...lines.map((line) => `  ${line.trimEnd()}`)].join('\n');
}

export function formatQrCode(text: string): Promise<string> {
  return QRCode.toString(text, { type: 'terminal', small: true });
}

export async function formatLabel(label: Label): Promise<string> {
  return `Serial ${label.serial}, key ${label.key}\n${await formatQrCode(formatLabelUrl(label))}`;
}

export function formatLogins(): string {
  const rows = Object.values(ACCOUNTS).map((account) => [getIdentifier(account), account.username]);
  return formatTable(`Test logins (password ${TEST_PASSWORD})`, rows);
}

export function formatPanels(panels: Panel[]): string {
  const rows = panels.map(({ serial, title, host, port, getBoundPort }) => [
    serial,
    title,
    `${host}:${port}`,
    getBoundPort() === undefined ? 'off' : 'on',
  ]);
  return formatTable(`Simulated panels (local VNC password ${LOCAL_PASSWORD})`, rows);
}

export function formatOutboxMessage({ channel, to, subject, text }: OutboxMessage): string {
  return `[${channel} to ${to}] ${subject ? `${subject}\n` : ''}${text}`;
}
