/** Uses Hermes' native `atob`. A plain loop avoids the call per byte of `Uint8Array.from`. */
export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const { length } = binary;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
