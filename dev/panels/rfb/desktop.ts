import type { Point, Size } from '../geometry';

export type InputEvent =
  | ({ type: 'pointer'; pressed: boolean } & Point)
  | { type: 'key'; pressed: boolean; keysym: number };

/** `pixels` holds RGBA bytes and is never modified. */
export interface Framebuffer extends Size {
  pixels: Buffer;
}

/** What an RFB server shows and controls. */
export interface Desktop {
  size: Size;
  /** Returns the same object for as long as the picture is unchanged. */
  getFramebuffer(): Framebuffer;
  handleInput(event: InputEvent): void;
}

export type Access = 'operate' | 'view';
