/** Saves a long text as several AsyncStorage rows, since Android cannot read a row above 2 MB. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';

/** At most 1.5 MB in UTF-8. Only the last chunk is shorter, which marks the end of the text. */
const CHUNK_LENGTH = 500_000;

const usedRowCounts = new Map<string, number>();

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

function splitText(text: string): string[] {
  if (text.length < CHUNK_LENGTH) return [text];
  const splitsSurrogatePair = (text.codePointAt(CHUNK_LENGTH - 1) ?? 0) > 0xffff;
  const end = splitsSurrogatePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [text.slice(0, end), ...splitText(text.slice(end))];
}

/** Also empties the rows that a longer previous text had used. */
export function writeText(key: string, text: string): Promise<void> {
  const chunks = splitText(text);
  const rowCount = Math.max(chunks.length, usedRowCounts.get(key) ?? 0);
  usedRowCounts.set(key, rowCount);
  return AsyncStorage.multiSet(
    range(rowCount).map((index) => [getChunkKey(key, index), chunks[index] ?? '']),
  );
}

/** Resolves to an empty string if nothing is saved. */
export async function readText(key: string): Promise<string> {
  const chunks: string[] = [];
  while (chunks.every((chunk) => chunk.length >= CHUNK_LENGTH)) {
    chunks.push((await AsyncStorage.getItem(getChunkKey(key, chunks.length))) ?? '');
  }
  usedRowCounts.set(key, chunks.length);
  return chunks.join('');
}
