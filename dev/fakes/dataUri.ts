export function toDataUri(bytes: Uint8Array, mediaType: string): string {
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:${mediaType};base64,${btoa(binary)}`;
}

export const fromDataUri = (uri: string) =>
  Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (character) => character.charCodeAt(0));
