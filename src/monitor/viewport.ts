import { clamp } from 'es-toolkit';

export const MAX_ZOOM = 6;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

/** Places a frame on the stage. Drawing and touch mapping both derive from this one value. */
export interface Viewport {
  stage: Size;
  frame: Size;
  /** 1 fits the whole frame on the stage. */
  zoom: number;
  /** The point of the frame at the centre of the stage, as fractions of the frame's size. */
  center: Point;
}

export function createViewport(stage: Size, frame: Size): Viewport {
  return { stage, frame, zoom: 1, center: { x: 0.5, y: 0.5 } };
}

/** Centres a picture that is smaller than the stage, and leaves no gap beside a larger one. */
function getOffset(stageLength: number, pictureLength: number, center: number): number {
  const freeLength = stageLength - pictureLength;
  if (freeLength >= 0) return freeLength / 2;
  return clamp(stageLength / 2 - center * pictureLength, freeLength, 0);
}

/** Returns the bounds of the whole frame in stage coordinates. */
export function getPictureBounds({ stage, frame, zoom, center }: Viewport): Rectangle {
  const scale = zoom * Math.min(stage.width / frame.width, stage.height / frame.height);
  const width = frame.width * scale;
  const height = frame.height * scale;
  const x = getOffset(stage.width, width, center.x);
  const y = getOffset(stage.height, height, center.y);
  return { x, y, width, height };
}

function contains({ width, height }: Size, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

/** Returns the pixel that is displayed at `stagePoint`, or null if none is. */
export function getFramePoint(viewport: Viewport, stagePoint: Point): Point | null {
  const { stage, frame } = viewport;
  const bounds = getPictureBounds(viewport);
  const framePoint = {
    x: Math.floor(((stagePoint.x - bounds.x) * frame.width) / bounds.width),
    y: Math.floor(((stagePoint.y - bounds.y) * frame.height) / bounds.height),
  };
  return contains(stage, stagePoint) && contains(frame, framePoint) ? framePoint : null;
}

/** Scales the picture by `zoomFactor`, and moves the pixel displayed at `from` to `to`. */
export function transformViewport(
  viewport: Viewport,
  from: Point,
  to: Point,
  zoomFactor = 1,
): Viewport {
  const { stage } = viewport;
  const zoomed = { ...viewport, zoom: clamp(viewport.zoom * zoomFactor, 1, MAX_ZOOM) };
  const before = getPictureBounds(viewport);
  const after = getPictureBounds(zoomed);
  const center = {
    x: (from.x - before.x) / before.width + (stage.width / 2 - to.x) / after.width,
    y: (from.y - before.y) / before.height + (stage.height / 2 - to.y) / after.height,
  };
  return { ...zoomed, center };
}
