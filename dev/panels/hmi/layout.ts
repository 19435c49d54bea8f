import type { Rectangle, Size } from '../geometry';

export const SCREEN_SIZE: Size = { width: 800, height: 480 };

export const CONTROLS = {
  setpoint: { x: 670, y: 232, width: 118, height: 44 },
  start: { x: 580, y: 288, width: 208, height: 54 },
  stop: { x: 580, y: 351, width: 208, height: 54 },
  jog: { x: 580, y: 414, width: 208, height: 54 },
} satisfies Record<string, Rectangle>;

export type ControlName = keyof typeof CONTROLS;
