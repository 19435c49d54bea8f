import { range } from 'es-toolkit';

import type { Rectangle } from '../geometry';
import type { InputEvent } from './desktop';
import type { ReadBytes } from './socketReader';

const MESSAGE_TYPES = {
  setPixelFormat: 0,
  setEncodings: 2,
  updateRequest: 3,
  key: 4,
  pointer: 5,
  cutText: 6,
};

export type ClientMessage =
  | InputEvent
  | { type: 'setPixelFormat'; format: Buffer }
  | { type: 'setEncodings'; encodings: number[] }
  | { type: 'updateRequest'; incremental: boolean; area: Rectangle }
  | { type: 'cutText'; text: string };

/** Reads one client-to-server message (RFC 6143, section 7.5). */
export async function readClientMessage(readBytes: ReadBytes): Promise<ClientMessage> {
  const messageType = (await readBytes(1)).readUInt8();
  switch (messageType) {
    case MESSAGE_TYPES.setPixelFormat:
      return { type: 'setPixelFormat', format: (await readBytes(19)).subarray(3) };
    case MESSAGE_TYPES.setEncodings: {
      const count = (await readBytes(3)).readUInt16BE(1);
      const body = await readBytes(count * 4);
      const encodings = range(count).map((index) => body.readInt32BE(index * 4));
      return { type: 'setEncodings', encodings };
    }
    case MESSAGE_TYPES.updateRequest: {
      const body = await readBytes(9);
      const area = {
        x: body.readUInt16BE(1),
        y: body.readUInt16BE(3),
        width: body.readUInt16BE(5),
        height: body.readUInt16BE(7),
      };
      return { type: 'updateRequest', incremental: body.readUInt8() !== 0, area };
    }
    case MESSAGE_TYPES.key: {
      const body = await readBytes(7);
      return { type: 'key', pressed: body.readUInt8() !== 0, keysym: body.readUInt32BE(3) };
    }
    case MESSAGE_TYPES.pointer: {
      const body = await readBytes(5);
      const pressed = (body.readUInt8() & 1) !== 0;
      return { type: 'pointer', pressed, x: body.readUInt16BE(1), y: body.readUInt16BE(3) };
    }
    case MESSAGE_TYPES.cutText: {
      const length = (await readBytes(7)).readUInt32BE(3);
      return { type: 'cutText', text: (await readBytes(length)).toString('latin1') };
    }
    default:
      throw new Error(`Unknown client message type ${messageType}`);
  }
}
