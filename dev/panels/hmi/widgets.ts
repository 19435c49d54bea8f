import { range } from 'es-toolkit';

import { getCenter, type Point, type Rectangle } from '../geometry';
import { sampleSignal, type Process } from './process';
import {
  COLORS,
  createGradient,
  drawBox,
  drawCircle,
  drawLine,
  drawText,
  getPointOnCircle,
  type Canvas,
} from './shapes';

const GAUGE_ZONES = [
  { from: 0, to: 0.65, color: COLORS.green },
  { from: 0.65, to: 0.85, color: COLORS.amber },
  { from: 0.85, to: 1, color: COLORS.red },
];
const TREND_COLORS = ['#3dfc6b', '#ffd23d', '#4cc9ff'];
const TREND_PIXELS_PER_SECOND = 8;

export function drawSteelBox(canvas: Canvas, bounds: Rectangle, radius = 0) {
  const colors = ['#7b838c', '#f1f3f6', '#7b838c'];
  drawBox(canvas, bounds, createGradient(canvas, bounds, 'horizontal', colors), radius);
}

export function drawReadout(canvas: Canvas, { x, y }: Point, label: string, value: string) {
  const bounds = { x, y, width: 62, height: 26 };
  const center = getCenter(bounds);
  drawText(canvas, label, { x: center.x, y: y - 10 }, { size: 12 });
  drawBox(canvas, bounds, COLORS.display);
  drawText(canvas, value, center, { size: 15, color: '#3dfc6b' });
}

/** `level` is from 0 to 1. */
export function drawLevel(canvas: Canvas, bounds: Rectangle, level: number, color = COLORS.blue) {
  const height = Math.round(bounds.height * level);
  drawBox(canvas, bounds, COLORS.display);
  if (height === 0) return;
  drawBox(canvas, { ...bounds, y: bounds.y + bounds.height - height, height }, color);
}

export function drawMotor(canvas: Canvas, center: Point, radius: number, process: Process) {
  drawCircle(canvas, center, radius, process.speed > 0 ? COLORS.green : COLORS.steel);
  for (const bladeIndex of range(3)) {
    const angle = process.time * 3 + (bladeIndex * 2 * Math.PI) / 3;
    drawLine(canvas, [center, getPointOnCircle(center, radius - 3, angle)], COLORS.white, 3);
  }
}

/** `fraction` is the needle's position on the scale, from 0 to 1. */
export function drawGauge(canvas: Canvas, center: Point, fraction: number, label: string) {
  const getAngle = (position: number) => Math.PI * (0.75 + 1.5 * position);
  drawCircle(canvas, center, 84, COLORS.steel);
  drawCircle(canvas, center, 77, '#f7f8fa');
  for (const { from, to, color } of GAUGE_ZONES) {
    canvas.beginPath();
    canvas.arc(center.x, center.y, 69, getAngle(from), getAngle(to));
    canvas.strokeStyle = color;
    canvas.lineWidth = 7;
    canvas.stroke();
  }
  for (const mark of range(0, 11, 2)) {
    drawText(canvas, String(mark), getPointOnCircle(center, 53, getAngle(mark / 10)), { size: 11 });
  }
  drawLine(canvas, [center, getPointOnCircle(center, 62, getAngle(fraction))], '#b00000', 3);
  drawCircle(canvas, center, 6, COLORS.outline);
  drawText(canvas, label, { x: center.x, y: center.y + 58 });
}

export function drawTrend(canvas: Canvas, bounds: Rectangle, { time }: Process) {
  const left = bounds.x + 34;
  const right = bounds.x + bounds.width - 8;
  const getY = (fraction: number) => bounds.y + 10 + (bounds.height - 20) * (1 - fraction);

  drawBox(canvas, bounds, COLORS.display);
  for (const percent of range(0, 101, 25)) {
    const y = getY(percent / 100);
    const gridLine = [left, right].map((x) => ({ x, y }));
    drawLine(canvas, gridLine, '#34444f');
    drawText(canvas, String(percent), { x: left - 17, y }, { size: 10, color: '#aab6bf' });
  }
  TREND_COLORS.forEach((color, channel) => {
    const points = range(left, right, 4).map((x) => ({
      x,
      y: getY(sampleSignal(time - (right - x) / TREND_PIXELS_PER_SECOND, channel)),
    }));
    drawLine(canvas, points, color, 1.5);
  });
}
