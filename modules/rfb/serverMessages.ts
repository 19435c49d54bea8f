/** Server-to-client messages (RFC 6143, section 7.6). */
import { DECODER_FACTORIES, Encoding } from './decoders';
import type { Decoder, DecoderContext } from './decoders/decoder';
import type { Rectangle } from './framebuffer';
import { assertWithinLimit, MAX_TEXT_BYTES } from './limits';
import { discardBytes, type Parser } from './parser';
import { RfbError } from './rfbError';
import { isProbeArea } from './updateRequester';

const FRAMEBUFFER_UPDATE = 0;
const SET_COLOUR_MAP_ENTRIES = 1;
const BELL = 2;
const SERVER_CUT_TEXT = 3;
const RECTANGLE_HEADER_BYTES = 12;
const COLOUR_MAP_ENTRY_BYTES = 6;
const COLOUR_CHANNELS_MASK = 0xffffff;

/** What an update held: no pixels, only the probed pixel with its colour unchanged, or more. */
export type UpdateContent = 'none' | 'probe' | 'picture';

export class ServerMessageReader {
  /** True from the first byte of a FramebufferUpdate until its last. */
  isReadingUpdate = false;
  private readonly context: DecoderContext;
  private readonly decoders = new Map<number, Decoder>();

  constructor(context: DecoderContext) {
    this.context = context;
  }

  /** Reads messages up to and including the next FramebufferUpdate. */
  *readNextUpdate(): Parser<UpdateContent> {
    for (;;) {
      yield 1;
      const messageType = this.context.input.readUint8();
      switch (messageType) {
        case FRAMEBUFFER_UPDATE:
          return yield* this.readUpdate();
        case SET_COLOUR_MAP_ENTRIES:
          yield* this.readColourMapEntries();
          break;
        case BELL:
          break;
        case SERVER_CUT_TEXT:
          yield* this.discardCutText();
          break;
        default:
          throw new RfbError('protocol-violation', `Unknown message type ${messageType}`);
      }
    }
  }

  private *readUpdate(): Parser<UpdateContent> {
    const { input, framebuffer } = this.context;
    const previousProbeColour = this.getProbeColour();
    let content: UpdateContent = 'none';
    this.isReadingUpdate = true;

    yield 3;
    input.skip(1);
    for (let remaining = input.readUint16(); remaining > 0; remaining--) {
      if (input.length < RECTANGLE_HEADER_BYTES) yield RECTANGLE_HEADER_BYTES;
      const rectangle = this.readRectangle();
      const encoding = input.readInt32();
      if (encoding === Encoding.LastRect) break;

      // Pseudo-encodings are negative, and their rectangles are not areas of the screen.
      if (encoding >= 0) framebuffer.assertContains(rectangle);
      yield* this.getDecoder(encoding)(rectangle);
      if (content !== 'picture' && encoding !== Encoding.Cursor) {
        content = encoding >= 0 && isProbeArea(rectangle) ? 'probe' : 'picture';
      }
    }

    this.isReadingUpdate = false;
    return this.getProbeColour() === previousProbeColour ? content : 'picture';
  }

  private readRectangle(): Rectangle {
    const { input } = this.context;
    return {
      x: input.readUint16(),
      y: input.readUint16(),
      width: input.readUint16(),
      height: input.readUint16(),
    };
  }

  private *readColourMapEntries(): Parser {
    const { input, converter } = this.context;
    yield 5;
    input.skip(1);
    const firstIndex = input.readUint16();
    const entryCount = input.readUint16();
    yield entryCount * COLOUR_MAP_ENTRY_BYTES;
    for (let index = firstIndex; index < firstIndex + entryCount; index++) {
      converter.setColourMapEntry(
        index,
        input.readUint16(),
        input.readUint16(),
        input.readUint16(),
      );
    }
  }

  private *discardCutText(): Parser {
    const { input } = this.context;
    yield 7;
    input.skip(3);
    const byteCount = input.readUint32();
    assertWithinLimit('ServerCutText length', byteCount, MAX_TEXT_BYTES);
    yield* discardBytes(input, byteCount);
  }

  private getProbeColour(): number {
    return this.context.framebuffer.pixels[0]! & COLOUR_CHANNELS_MASK;
  }

  private getDecoder(encoding: number): Decoder {
    let decoder = this.decoders.get(encoding);
    if (!decoder) {
      const createDecoder = DECODER_FACTORIES.get(encoding);
      if (!createDecoder) throw new RfbError('protocol-violation', `Unknown encoding ${encoding}`);
      decoder = createDecoder(this.context);
      this.decoders.set(encoding, decoder);
    }
    return decoder;
  }
}
