/** Saves a long text as several AsyncStorage rows, since Android cannot read a row above 2 MB. */
import AsyncStorage from '@react-native-async-storage/async-storage';

/** At most 1.5 MB in UTF-8. Only the last chunk is shorter, which marks the end of the text. */
const CHUNK_LENGTH = 500_000;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

function splitText(text: string): string[] {
  if (text.length < CHUNK_LENGTH) return [text];
  const splitsSurrogatePair = (text.codePointAt(CHUNK_LENGTH - 1) ?? 0) > 0xffff;
  const end = splitsSurrogatePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [text.slice(0, end), ...splitText(text.slice(end))];
}

export function writeText(key: string, text: string): Promise<void> {
  return AsyncStorage.multiSet(
    splitText(text).map((chunk, index) => [getChunkKey(key, index), chunk]),
  );
}

/** Resolves to an empty string if nothing is saved. */
export async function readText(key: string): Promise<string> {
  let text = '';
  for (let index = 0; ; index++) {
    const chunk = (await AsyncStorage.getItem(getChunkKey(key, index))) ?? '';
    text += chunk;
    if (chunk.length < CHUNK_LENGTH) return text;
  }
}
