import { findKey } from 'es-toolkit';

import { containsPoint } from '../geometry';
import type { InputEvent } from '../rfb/desktop';
import { CONTROLS, type ControlName } from './layout';

const MAX_SETPOINT = 100;
const MAX_ENTRY_LENGTH = 3;
const KEYSYMS = { zero: 0x30, nine: 0x39, backspace: 0xff08, enter: 0xff0d, escape: 0xff1b };

export interface MachineState {
  isRunning: boolean;
  /** The speed in percent. */
  setpoint: number;
  /** The digits typed so far, or null if the setpoint is not being edited. */
  setpointEntry: string | null;
  /** What the pointer went down on, until it is released. The machine jogs while this is `jog`. */
  pressedControl: ControlName | 'background' | null;
}

const PRESS_EFFECTS: Record<ControlName, Partial<MachineState>> = {
  start: { isRunning: true },
  stop: { isRunning: false },
  setpoint: { setpointEntry: '' },
  jog: {},
};

export function createMachineState(isRunning: boolean): MachineState {
  return { isRunning, setpoint: 60, setpointEntry: null, pressedControl: null };
}

function applyKey(state: MachineState, keysym: number): MachineState {
  const entry = state.setpointEntry ?? '';
  if (keysym >= KEYSYMS.zero && keysym <= KEYSYMS.nine) {
    const setpointEntry = (entry + String.fromCharCode(keysym)).slice(0, MAX_ENTRY_LENGTH);
    return { ...state, setpointEntry };
  }
  switch (keysym) {
    case KEYSYMS.backspace:
      return { ...state, setpointEntry: entry.slice(0, -1) };
    case KEYSYMS.escape:
      return { ...state, setpointEntry: null };
    case KEYSYMS.enter: {
      const setpoint = entry === '' ? state.setpoint : Math.min(Number(entry), MAX_SETPOINT);
      return { ...state, setpoint, setpointEntry: null };
    }
    default:
      return state;
  }
}

export function applyInput(state: MachineState, event: InputEvent): MachineState {
  if (event.type === 'key') return event.pressed ? applyKey(state, event.keysym) : state;
  if (!event.pressed) return { ...state, pressedControl: null };
  if (state.pressedControl !== null) return state;

  const control = findKey(CONTROLS, (bounds) => containsPoint(bounds, event));
  return {
    ...state,
    setpointEntry: null,
    pressedControl: control ?? 'background',
    ...(control && PRESS_EFFECTS[control]),
  };
}

export function getMode({ isRunning, pressedControl }: MachineState) {
  if (isRunning) return 'running';
  return pressedControl === 'jog' ? 'jogging' : 'stopped';
}

/** Returns the drive's speed, from 0 to 1. */
export function getSpeed(state: MachineState): number {
  return { running: state.setpoint / MAX_SETPOINT, jogging: 0.25, stopped: 0 }[getMode(state)];
}
