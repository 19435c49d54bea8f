import { createRequire } from 'node:module';

import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { Point, Rectangle } from '../geometry';

const FONT_FAMILY = 'Inter';
const FONT_FILE = '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

export const COLORS = {
  background: '#d5d9de',
  outline: '#4a525c',
  text: '#14181d',
  white: '#ffffff',
  display: '#10181e',
  steel: '#8b949e',
  green: '#22b14c',
  amber: '#f2b705',
  red: '#d92b2b',
  blue: '#1e90ff',
};

export type Canvas = SKRSContext2D;
type Fill = Canvas['fillStyle'];

GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_FILE), FONT_FAMILY);

interface TextStyle {
  size?: number;
  color?: string;
  align?: Canvas['textAlign'];
}

export function drawText(canvas: Canvas, text: string, { x, y }: Point, style: TextStyle = {}) {
  canvas.font = `${style.size ?? 13}px ${FONT_FAMILY}`;
  canvas.fillStyle = style.color ?? COLORS.text;
  canvas.textAlign = style.align ?? 'center';
  canvas.textBaseline = 'middle';
  canvas.fillText(text, x, y);
}

function fillAndOutline(canvas: Canvas, fill: Fill) {
  canvas.fillStyle = fill;
  canvas.fill();
  canvas.strokeStyle = COLORS.outline;
  canvas.lineWidth = 1;
  canvas.stroke();
}

export function drawBox(canvas: Canvas, bounds: Rectangle, fill: Fill, radius = 0) {
  canvas.beginPath();
  canvas.roundRect(bounds.x + 0.5, bounds.y + 0.5, bounds.width - 1, bounds.height - 1, radius);
  fillAndOutline(canvas, fill);
}

export function drawCircle(canvas: Canvas, { x, y }: Point, radius: number, fill: Fill) {
  canvas.beginPath();
  canvas.arc(x, y, radius, 0, 2 * Math.PI);
  fillAndOutline(canvas, fill);
}

export function drawLine(canvas: Canvas, points: Point[], color: string, width = 1) {
  canvas.beginPath();
  for (const { x, y } of points) canvas.lineTo(x, y);
  canvas.strokeStyle = color;
  canvas.lineWidth = width;
  canvas.stroke();
}

export function createGradient(
  canvas: Canvas,
  { x, y, width, height }: Rectangle,
  direction: 'horizontal' | 'vertical',
  colors: string[],
): Fill {
  const end = direction === 'horizontal' ? { x: x + width, y } : { x, y: y + height };
  const gradient = canvas.createLinearGradient(x, y, end.x, end.y);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function getPointOnCircle({ x, y }: Point, radius: number, angle: number): Point {
  return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
}
