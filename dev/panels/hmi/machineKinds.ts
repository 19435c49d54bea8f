/** The process picture of each kind of machine. It fills the screen's upper left 570 × 280 pixels. */
import { clamp, range } from 'es-toolkit';

import { sampleSignal, type Process } from './process';
import { COLORS, drawBox, drawText, type Canvas } from './shapes';
import { drawLevel, drawMotor, drawReadout, drawSteelBox } from './widgets';

function drawMixer(canvas: Canvas, process: Process) {
  drawBox(canvas, { x: 62, y: 250, width: 470, height: 10 }, COLORS.steel);
  for (const index of range(3)) {
    const x = 18 + index * 186;
    const level = sampleSignal(process.time, index);
    const temperature = 20 + 60 * sampleSignal(process.time / 4, index + 3);
    drawText(canvas, `Tank T-10${index + 1}`, { x: x + 49, y: 62 });
    drawSteelBox(canvas, { x: x + 44, y: 220, width: 10, height: 32 });
    drawSteelBox(canvas, { x, y: 74, width: 98, height: 152 }, 18);
    drawLevel(canvas, { x: x + 37, y: 88, width: 24, height: 124 }, level);
    drawReadout(canvas, { x: x + 104, y: 104 }, 'Level %', (level * 100).toFixed(1));
    drawReadout(canvas, { x: x + 104, y: 164 }, '°C', temperature.toFixed(1));
    drawMotor(canvas, { x: x + 135, y: 255 }, 17, process);
  }
}

function drawFiller(canvas: Canvas, process: Process) {
  const bottleCount = process.time / 1.5;
  drawSteelBox(canvas, { x: 279, y: 128, width: 12, height: 30 });
  drawSteelBox(canvas, { x: 215, y: 56, width: 140, height: 76 }, 14);
  drawText(canvas, 'Filler F-201', { x: 285, y: 94 });
  for (const index of range(8)) {
    const x = Math.round(24 + (index + (bottleCount % 1)) * 62);
    const level = clamp((x - 240) / 60, 0, 0.9);
    drawBox(canvas, { x: x + 9, y: 164, width: 12, height: 16 }, COLORS.steel);
    drawLevel(canvas, { x, y: 178, width: 30, height: 58 }, level, COLORS.amber);
  }
  drawBox(canvas, { x: 12, y: 236, width: 556, height: 38 }, COLORS.outline, 19);
  for (const index of range(6)) drawMotor(canvas, { x: 32 + index * 103, y: 255 }, 15, process);
  drawReadout(canvas, { x: 30, y: 84 }, 'Bottles', String(Math.floor(bottleCount)));
  drawReadout(canvas, { x: 116, y: 84 }, 'Per minute', (process.speed * 40).toFixed(1));
  const volume = 498 + 4 * sampleSignal(process.time, 0);
  const temperature = 4 + 3 * sampleSignal(process.time, 1);
  drawReadout(canvas, { x: 392, y: 84 }, 'Fill ml', volume.toFixed(1));
  drawReadout(canvas, { x: 478, y: 84 }, '°C', temperature.toFixed(1));
}

function drawPumpStation(canvas: Canvas, process: Process) {
  const level = sampleSignal(process.time, 0);
  const pipeColor = process.speed > 0 ? COLORS.blue : COLORS.steel;
  for (const index of range(3)) {
    const y = 100 + index * 70;
    const flow = process.speed * (150 + 60 * sampleSignal(process.time, index));
    drawBox(canvas, { x: 160, y: y - 5, width: 380, height: 10 }, pipeColor);
    drawMotor(canvas, { x: 280, y }, 24, process);
    drawText(canvas, `Pump P-30${index + 1}`, { x: 210, y: y - 18 }, { size: 12 });
    drawReadout(canvas, { x: 380, y: y - 13 }, 'm³/h', flow.toFixed(1));
  }
  drawSteelBox(canvas, { x: 530, y: 64, width: 22, height: 206 }, 6);
  drawText(canvas, `Reservoir ${(level * 6).toFixed(2)} m`, { x: 90, y: 62 });
  drawSteelBox(canvas, { x: 18, y: 74, width: 144, height: 198 }, 8);
  drawLevel(canvas, { x: 30, y: 86, width: 120, height: 174 }, level);
}

function drawPress(canvas: Canvas, process: Process) {
  const stroke = (1 - Math.cos(process.time * 2)) / 2;
  const ramY = Math.round(108 + stroke * 82);
  for (const x of [180, 376]) drawSteelBox(canvas, { x, y: 90, width: 24, height: 156 });
  drawSteelBox(canvas, { x: 270, y: 90, width: 40, height: ramY - 88 });
  drawBox(canvas, { x: 164, y: 56, width: 252, height: 42 }, '#2f5f8f', 6);
  drawText(canvas, 'Press H-401', { x: 290, y: 77 }, { color: COLORS.white });
  drawBox(canvas, { x: 208, y: ramY, width: 164, height: 36 }, COLORS.amber, 3);
  drawBox(canvas, { x: 236, y: 226, width: 108, height: 16 }, COLORS.steel);
  drawBox(canvas, { x: 150, y: 240, width: 280, height: 34 }, '#2f5f8f', 6);
  drawReadout(canvas, { x: 44, y: 84 }, 'Stroke mm', (stroke * 320).toFixed(0));
  drawReadout(canvas, { x: 44, y: 150 }, 'Force kN', (stroke ** 4 * 1600).toFixed(0));
  drawReadout(canvas, { x: 44, y: 216 }, 'Parts', (process.time / Math.PI).toFixed(0));
  const oilTemperature = 38 + 14 * sampleSignal(process.time, 1);
  drawReadout(canvas, { x: 468, y: 84 }, 'Oil °C', oilTemperature.toFixed(1));
  drawText(canvas, 'Hydraulic pump', { x: 499, y: 168 }, { size: 12 });
  drawMotor(canvas, { x: 499, y: 212 }, 30, process);
}

export const MACHINE_PICTURES = {
  mixer: drawMixer,
  filler: drawFiller,
  pumpStation: drawPumpStation,
  press: drawPress,
};

export type MachineKind = keyof typeof MACHINE_PICTURES;
