// Phones decode only UTF-8, and Excel's plain "CSV" and "Unicode Text" are not that.

import type { PickedFile } from '@/ports/phone';
import { createPacer } from '../pacer';

const PIECE = { characters: 10_000, rows: 100 };

/** Bytes 0x80 to 0x9f of Windows-1252. Every other byte is the character of its own number. */
const WINDOWS_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

/** What stands for a byte that is not UTF-8. */
const REPLACEMENT = '\ufffd';
const OTHER_THAN_ASCII = /[\x80-\ufffc]/;

async function fromCodes(codes: Uint8Array | Uint16Array): Promise<string> {
  let text = '';
  const pause = createPacer();
  for (let start = 0; start < codes.length; start += PIECE.characters) {
    text += String.fromCharCode(...codes.subarray(start, start + PIECE.characters));
    await pause(PIECE.rows);
  }
  return text;
}

async function decodeAsExcelSaves(buffer: ArrayBuffer): Promise<string> {
  const bytes = new Uint8Array(buffer);
  const isUtf16 = bytes[0] === 0xff && bytes[1] === 0xfe;
  if (isUtf16) return fromCodes(new Uint16Array(buffer, 0, Math.floor(bytes.length / 2)));

  return (await fromCodes(bytes)).replace(/[\x80-\x9f]/g, byte =>
    WINDOWS_CHARACTERS.charAt(byte.charCodeAt(0) - 0x80),
  );
}

/** A replacement among sound accents is one damaged character. One at the start is UTF-16's mark. */
function wasUtf8(text: string): boolean {
  if (!text.includes(REPLACEMENT)) return true;
  return !text.startsWith(REPLACEMENT) && OTHER_THAN_ASCII.test(text);
}

export async function readText(file: PickedFile): Promise<string> {
  // For bytes that are not UTF-8, iOS fails and Android puts in replacements.
  const text = await file.text().catch(() => REPLACEMENT);
  return wasUtf8(text) ? text : decodeAsExcelSaves(await file.arrayBuffer());
}
