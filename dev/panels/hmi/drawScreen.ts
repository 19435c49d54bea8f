import { getCenter } from '../geometry';
import { CONTROLS, SCREEN_SIZE } from './layout';
import { getMode, getSpeed, type MachineState } from './machine';
import { MACHINE_PICTURES, type MachineKind } from './machineKinds';
import { sampleSignal } from './process';
import { COLORS, createGradient, drawBox, drawText, type Canvas } from './shapes';
import { drawGauge, drawTrend } from './widgets';

const TITLE_BAR = { x: 0, y: 0, width: SCREEN_SIZE.width, height: 44 };
const MODE_BADGE = { x: 500, y: 9, width: 110, height: 26 };
const TREND = { x: 12, y: 288, width: 556, height: 180 };
const GAUGE_CENTER = { x: 684, y: 138 };
const MODE_COLORS = { running: '#177a35', jogging: '#8f6b00', stopped: '#a81c1c' };
const BUTTONS = [
  { name: 'start', label: 'START', colors: ['#4fcf6b', '#13742e'] },
  { name: 'stop', label: 'STOP', colors: ['#f56262', '#a81212'] },
  { name: 'jog', label: 'HOLD TO JOG', colors: ['#5f9be0', '#22518a'] },
] as const;

export interface ScreenContent {
  kind: MachineKind;
  title: string;
  clockText: string;
  state: MachineState;
  processTime: number;
}

function drawTitleBar(canvas: Canvas, { title, clockText, state }: ScreenContent) {
  const color = COLORS.white;
  const mode = getMode(state);
  drawBox(canvas, TITLE_BAR, createGradient(canvas, TITLE_BAR, 'vertical', ['#3a6ea5', '#14304f']));
  drawText(canvas, title, { x: 14, y: 22 }, { size: 19, color, align: 'left' });
  drawBox(canvas, MODE_BADGE, MODE_COLORS[mode], 4);
  drawText(canvas, mode.toUpperCase(), getCenter(MODE_BADGE), { color });
  drawText(canvas, clockText, { x: 632, y: 22 }, { size: 14, color, align: 'left' });
}

function drawSetpoint(canvas: Canvas, { setpoint, setpointEntry }: MachineState) {
  const center = getCenter(CONTROLS.setpoint);
  const isEditing = setpointEntry !== null;
  drawText(canvas, 'Speed %', { x: CONTROLS.start.x, y: center.y }, { size: 16, align: 'left' });
  drawBox(canvas, CONTROLS.setpoint, isEditing ? '#fff3b0' : COLORS.white);
  drawText(canvas, isEditing ? `${setpointEntry}_` : String(setpoint), center, { size: 22 });
}

function drawButtons(canvas: Canvas, { pressedControl }: MachineState) {
  for (const { name, label, colors } of BUTTONS) {
    const bounds = CONTROLS[name];
    const stops = name === pressedControl ? [COLORS.display, colors[1]] : [...colors];
    drawBox(canvas, bounds, createGradient(canvas, bounds, 'vertical', stops), 7);
    drawText(canvas, label, getCenter(bounds), { size: 19, color: COLORS.white });
  }
}

export function drawScreen(canvas: Canvas, content: ScreenContent): void {
  const process = { time: content.processTime, speed: getSpeed(content.state) };
  const pressure = process.speed * (0.7 + 0.3 * sampleSignal(process.time * 3, 1));

  // Without a reset, the canvas keeps the drawing commands of every earlier frame.
  canvas.reset();
  drawBox(canvas, { x: 0, y: 0, ...SCREEN_SIZE }, COLORS.background);
  drawTitleBar(canvas, content);
  MACHINE_PICTURES[content.kind](canvas, process);
  drawGauge(canvas, GAUGE_CENTER, pressure, `${(pressure * 10).toFixed(2)} bar`);
  drawTrend(canvas, TREND, process);
  drawSetpoint(canvas, content.state);
  drawButtons(canvas, content.state);
}
