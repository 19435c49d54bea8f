import { getFramePoint, transformViewport, type Point, type Viewport } from './viewport';

/** The second finger of a pinch lands within this time, so a pinch presses nothing. */
export const PRESS_DELAY_MS = 80;
/** Android takes up to 250 ms to recognise a back swipe and cancel the touch. */
export const EDGE_PRESS_DELAY_MS = 300;
const DOUBLE_TAP_INTERVAL_MS = 350;

export interface Finger extends Point {
  id: number | string;
  /** True where a touch can be the start of the system's back swipe. */
  isInBackSwipeArea?: boolean;
}

export interface PointerTarget {
  isEnabled(): boolean;
  press(point: Point): void;
  move(point: Point): void;
  release(): void;
}

interface ViewportStore {
  getState(): Viewport;
  setState(viewport: Viewport): void;
}

type Phase =
  | { name: 'idle' }
  | { name: 'pending'; framePoint: Point; timer: ReturnType<typeof setTimeout> }
  | { name: 'pressed' }
  /** Zooms and pans until the last finger lifts, and presses nothing. */
  | { name: 'navigating' };

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getDistance(first: Point, second: Point): number {
  return Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
}

/** Turns the fingers on the stage into either one press on the panel or a change of the viewport. */
export class TouchInterpreter {
  private readonly pointer: PointerTarget;
  private readonly viewport: ViewportStore;
  private phase: Phase = { name: 'idle' };
  private fingers: Finger[] = [];
  private earliestPressAt = 0;

  constructor(pointer: PointerTarget, viewport: ViewportStore) {
    this.pointer = pointer;
    this.viewport = viewport;
  }

  /** Call this with all current fingers whenever one lands, moves or lifts. */
  update(fingers: Finger[]): void {
    const previousFingers = this.fingers;
    const [finger] = fingers;
    if (!finger) return;

    this.fingers = fingers;
    if (fingers.length > 1) this.abortPress();
    if (this.phase.name === 'idle') this.beginTouch(finger);
    else if (this.phase.name === 'pressed') this.movePress();
    else if (this.phase.name === 'navigating') this.navigate(previousFingers);
  }

  /** Releases a press and discards a pending one. The fingers that remain can only navigate. */
  abortPress(): void {
    if (this.phase.name === 'pending') clearTimeout(this.phase.timer);
    if (this.phase.name === 'pressed') this.pointer.release();
    this.phase = { name: this.fingers.length > 0 ? 'navigating' : 'idle' };
  }

  /** The last finger has lifted. A tap shorter than `PRESS_DELAY_MS` is pressed now. */
  finish(): void {
    this.commitPress();
    this.cancel();
  }

  /** The system has taken the touch away. */
  cancel(): void {
    this.fingers = [];
    this.abortPress();
  }

  /** Call this when the picture takes the place of a button that the user has just tapped. */
  ignoreDoubleTap(): void {
    this.earliestPressAt = performance.now() + DOUBLE_TAP_INTERVAL_MS;
  }

  private beginTouch(finger: Finger): void {
    const framePoint = getFramePoint(this.viewport.getState(), finger);
    const canPress = this.pointer.isEnabled() && performance.now() >= this.earliestPressAt;
    if (!framePoint || !canPress) return this.abortPress();
    const delayMs = finger.isInBackSwipeArea ? EDGE_PRESS_DELAY_MS : PRESS_DELAY_MS;
    const timer = setTimeout(() => this.commitPress(), delayMs);
    this.phase = { name: 'pending', framePoint, timer };
  }

  private commitPress(): void {
    if (this.phase.name !== 'pending') return;
    clearTimeout(this.phase.timer);
    this.pointer.press(this.phase.framePoint);
    this.phase = { name: 'pressed' };
    this.movePress();
  }

  private movePress(): void {
    const [finger] = this.fingers;
    const framePoint = finger && getFramePoint(this.viewport.getState(), finger);
    if (framePoint) this.pointer.move(framePoint);
    else this.abortPress();
  }

  private navigate(previousFingers: Finger[]): void {
    const [first, second = first] = this.fingers;
    const previousFirst = previousFingers.find(({ id }) => id === first?.id);
    const previousSecond = previousFingers.find(({ id }) => id === second?.id);
    if (!first || !second || !previousFirst || !previousSecond) return;

    const from = getMidpoint(previousFirst, previousSecond);
    const to = getMidpoint(first, second);
    const zoomFactor = getDistance(first, second) / getDistance(previousFirst, previousSecond);
    this.viewport.setState(transformViewport(this.viewport.getState(), from, to, zoomFactor));
  }
}
