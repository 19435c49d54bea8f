import type { Label } from '@/shared/validation/label';

import type { Panel } from '../panels/createPanel';
import { formatLabel, formatPanels, formatTable } from './formatOutput';

export const HELP_TEXT = formatTable('Commands (Ctrl-C ends everything)', [
  ['list', 'List the simulated panels'],
  ['stop SERIAL', 'Switch a panel off'],
  ['start SERIAL', 'Switch a panel on'],
  ['alarm SERIAL TEXT', 'Raise a custom alarm'],
  ['label SERIAL', "Print a panel's key and QR code"],
]);

type LabeledPanel = Panel & Label;
type PanelCommand = (panel: LabeledPanel, text: string) => Promise<string>;

const PANEL_COMMANDS: Record<string, PanelCommand> = {
  async stop(panel) {
    panel.stop();
    return `${panel.title} is off. It goes offline 90 s after its last heartbeat.`;
  },
  async start(panel) {
    await panel.start();
    return `${panel.title} is on.`;
  },
  async alarm(panel, text) {
    if (!text) return `The alarm needs a text: alarm ${panel.serial} TEXT`;
    await panel.raiseAlarm(text);
    return `${panel.title} raised the alarm.`;
  },
  label: formatLabel,
};

/** Runs one line typed into the terminal, and resolves to the text to print. */
export async function runPanelCommand(line: string, panels: LabeledPanel[]): Promise<string> {
  const [name = '', serial, ...words] = line.trim().split(/\s+/);
  if (name.toLowerCase() === 'list') return formatPanels(panels);

  const command = PANEL_COMMANDS[name.toLowerCase()];
  if (!command || !serial) return HELP_TEXT;
  const panel = panels.find((candidate) => candidate.serial === serial.toUpperCase());
  if (!panel) return `No simulated panel has the serial "${serial}". Type "list" to see them.`;
  return command(panel, words.join(' '));
}
