import { isUtf8 } from 'node:buffer';

import { decodeHTMLStrict } from 'entities';

// The characters of the bytes 0x80 to 0x9F in Windows-1252. Every other byte equals its code point.
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
// A UTF-8 lead byte of a Latin letter or a symbol, then continuation bytes, all decoded as Windows-1252.
const MOJIBAKE_PATTERN = new RegExp(`[ÂÃâï][${WINDOWS_1252_CHARACTERS}\\xa0-\\xbf]{1,2}`, 'g');
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n]/gu;

function encodeWindows1252(character: string): number {
  const index = WINDOWS_1252_CHARACTERS.indexOf(character);
  return index === -1 ? character.charCodeAt(0) : 0x80 + index;
}

function repairMojibake(text: string): string {
  const repairedText = text.replace(MOJIBAKE_PATTERN, (sequence) => {
    const bytes = Buffer.from([...sequence].map(encodeWindows1252));
    return isUtf8(bytes) ? bytes.toString() : sequence;
  });
  // Some text was decoded wrongly twice.
  return repairedText === text ? text : repairMojibake(repairedText);
}

/** Turns scraped text into the plain text that the employer API expects. */
export function cleanText(text: string): string {
  return repairMojibake(decodeHTMLStrict(text))
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .replaceAll('\xa0', ' ')
    .trim();
}
