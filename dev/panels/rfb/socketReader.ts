import type { Socket } from 'node:net';

export class DisconnectedError extends Error {}

/** Resolves to exactly `length` bytes, or rejects with a `DisconnectedError`. */
export type ReadBytes = (length: number) => Promise<Buffer>;

export function createSocketReader(socket: Socket): ReadBytes {
  const chunks: AsyncIterator<Buffer> = socket[Symbol.asyncIterator]();
  let buffered = Buffer.alloc(0);

  return async (length) => {
    while (buffered.length < length) {
      const chunk = await chunks.next().catch((cause: unknown) => {
        throw new DisconnectedError('The connection failed', { cause });
      });
      if (chunk.done) throw new DisconnectedError('The viewer closed the connection');
      buffered = Buffer.concat([buffered, chunk.value]);
    }
    const bytes = buffered.subarray(0, length);
    buffered = buffered.subarray(length);
    return bytes;
  };
}
