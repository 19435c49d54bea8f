import type { Panel, PanelOptions } from '../panels/createPanel';

/** Where the app runs: in a browser or on a phone. */
export interface Target {
  assertPortsFree(): Promise<void>;
  getPanelAddresses(panelIndex: number): Pick<PanelOptions, 'address' | 'bindAddress'>;
  /** Starts Metro and whatever connects the app to the backend and to `panels`. */
  start(panels: Panel[]): Promise<void>;
  /** Returns the text that tells the developer how to open the app. */
  formatInstructions(): Promise<string>;
}
