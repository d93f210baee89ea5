const FULL_WIDTH_OFFSET = 0xfee0;

/** Returns ASCII `text` as a Chinese keyboard types it in full-width mode. */
export function convertToFullWidth(text: string): string {
  return text
    .replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET))
    .replaceAll(' ', '\u3000');
}
