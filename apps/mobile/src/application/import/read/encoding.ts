// Phones decode only UTF-8, and Excel's plain "CSV" and "Unicode Text" are not that.

import type { PickedFile } from '@/ports/phone';
import { createPacer } from '../pacer';

const PIECE = { characters: 10_000, rows: 100 };

const FIRST_NON_ASCII = 0x80;

/** The bytes with which any character beyond ASCII begins in UTF-8. */
const UTF8_START = /^([\xc2-\xdf]|[\xe0-\xf4][\x80-\xbf])[\x80-\xbf]/;

/** Bytes 0x80 to 0x9f of Windows-1252. Every other byte is the character of its own number. */
const WINDOWS_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

/** The first byte that is not ASCII tells. */
function isUtf8(bytes: Uint8Array): boolean {
  const start = bytes.findIndex(byte => byte >= FIRST_NON_ASCII);
  return start === -1 || UTF8_START.test(String.fromCharCode(...bytes.subarray(start, start + 3)));
}

async function fromCodes(codes: Uint8Array | Uint16Array): Promise<string> {
  let text = '';
  const pause = createPacer();
  for (let start = 0; start < codes.length; start += PIECE.characters) {
    text += String.fromCharCode(...codes.subarray(start, start + PIECE.characters));
    await pause(PIECE.rows);
  }
  return text;
}

export async function readText(file: PickedFile): Promise<string> {
  const buffer = await file.arrayBuffer();
  const bytes = new Uint8Array(buffer);
  if (isUtf8(bytes)) return file.text();

  const isUtf16 = bytes[0] === 0xff && bytes[1] === 0xfe;
  if (isUtf16) return fromCodes(new Uint16Array(buffer, 0, Math.floor(bytes.length / 2)));

  return (await fromCodes(bytes)).replace(/[\x80-\x9f]/g, byte =>
    WINDOWS_CHARACTERS.charAt(byte.charCodeAt(0) - FIRST_NON_ASCII),
  );
}
