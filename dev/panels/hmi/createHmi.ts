import { randomInt } from 'node:crypto';

import { createCanvas } from '@napi-rs/canvas';
import { lightFormat } from 'date-fns/lightFormat';
import { isEqual } from 'es-toolkit';

import type { Desktop, Framebuffer } from '../rfb/desktop';
import { drawScreen, type ScreenContent } from './drawScreen';
import { SCREEN_SIZE } from './layout';
import { applyInput, createMachineState, getSpeed, type MachineState } from './machine';
import type { MachineKind } from './machineKinds';

const FRAME_INTERVAL_MS = 250;

/** Drawing is synchronous, so all panels of a process can share one canvas. */
const canvas = createCanvas(SCREEN_SIZE.width, SCREEN_SIZE.height);

export interface HmiOptions {
  kind: MachineKind;
  title: string;
  isRunning?: boolean;
  /** Without the clock, a stopped machine's screen never changes. */
  hasClock?: boolean;
}

export interface Hmi extends Desktop {
  getMachineState(): MachineState;
  renderDataUrl(): string;
}

function renderFramebuffer(content: ScreenContent): Framebuffer {
  drawScreen(canvas.getContext('2d'), content);
  return { ...SCREEN_SIZE, pixels: Buffer.from(canvas.data()) };
}

function getFrameTime(): number {
  return Math.floor(Date.now() / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS;
}

/** A machine and its screen. It runs no timer: it advances and draws only when it is asked. */
export function createHmi({ kind, title, isRunning = false, hasClock = true }: HmiOptions): Hmi {
  let state = createMachineState(isRunning);
  let processTime = randomInt(1000);
  let frameTime = getFrameTime();
  let rendered: { content: ScreenContent; framebuffer: Framebuffer } | undefined;

  function advanceProcess(): void {
    const previousFrameTime = frameTime;
    frameTime = getFrameTime();
    processTime += (getSpeed(state) * (frameTime - previousFrameTime)) / 1000;
  }

  function getContent(): ScreenContent {
    advanceProcess();
    const clockText = hasClock ? lightFormat(frameTime, 'yyyy-MM-dd HH:mm:ss') : '';
    return { kind, title, clockText, state, processTime };
  }

  return {
    size: SCREEN_SIZE,
    getMachineState: () => state,
    handleInput(event) {
      advanceProcess();
      state = applyInput(state, event);
    },
    getFramebuffer() {
      const content = getContent();
      if (!rendered || !isEqual(rendered.content, content)) {
        rendered = { content, framebuffer: renderFramebuffer(content) };
      }
      return rendered.framebuffer;
    },
    renderDataUrl() {
      drawScreen(canvas.getContext('2d'), getContent());
      return canvas.toDataURL('image/png');
    },
  };
}
