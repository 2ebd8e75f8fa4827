import sharp from 'sharp';

const LOGO_SIZE_PIXELS = 256;

// SVG path data on a 48 × 48 grid, drawn as a white stroke.
const SYMBOL_PATHS = {
  arch: 'M12 35V24a12 12 0 0 1 24 0v11M19 35V25a5 5 0 0 1 10 0v10',
  bars: 'M14 34v-7M21 34V21M28 34v-9M35 34V14',
  blocks: 'M13 13h8v8h-8zM27 13h8v8h-8zM13 27h8v8h-8zM31 31h.1',
  bolt: 'M27 11 15 26h9l-3 11 12-15h-9z',
  book: 'M24 17c-3-3-8-3-12-3v18c4 0 9 0 12 3 3-3 8-3 12-3V14c-4 0-9 0-12 3v18',
  chevrons: 'm14 15 9 9-9 9M26 15l9 9-9 9',
  columns: 'm12 19 12-7 12 7zM16 24v7M24 24v7M32 24v7M12 36h24',
  cross: 'M20 12h8v8h8v8h-8v8h-8v-8h-8v-8h8z',
  diamond: 'm24 10 14 14-14 14-14-14zM24 20l4 4-4 4-4-4z',
  door: 'M16 36V12h16v24M11 36h26M27 25h.1',
  dots: 'M17 11c0 13 14 13 14 26M31 11c0 13-14 13-14 26M18 15h12M18 33h12',
  heart: 'M24 35c-20-12-8-27 0-17 8-10 20 5 0 17z',
  hexagon: 'm24 11 11 6.5v13L24 37l-11-6.5v-13zM20 24a4 4 0 1 0 8 0 4 4 0 1 0-8 0',
  hills: 'M10 34c5-14 13-14 18 0M25 27c5-5 10-1 13 7H10M30 16a2 2 0 1 0 4 0 2 2 0 1 0-4 0',
  kite: 'm35 12-14 2-3 15 15-3zM35 12 18 29c-5 1-1 6-6 7',
  leaf: 'M16 32c-4-13 6-19 19-19 0 13-6 23-19 19zM12 36l14-14',
  petals: 'M24 34c-8-7-6-15 0-22 6 7 8 15 0 22zM24 34c-8 1-13-4-14-11M24 34c8 1 13-4 14-11',
  pulse: 'M10 25h7l4-11 6 21 4-10h7',
  roof: 'm11 24 13-12 13 12M15 22v13h18V22M24 35v-7',
  sail: 'M23 11v17h12c-1-8-5-14-12-17zM17 19l-4 9M13 34c6 3 16 3 22 0',
  spark: 'M24 11c1 8 5 12 13 13-8 1-12 5-13 13-1-8-5-12-13-13 8-1 12-5 13-13z',
  sun: 'M16 31a8 8 0 0 1 16 0M10 32h28M24 13v4M12 19l3 3M36 19l-3 3',
  waves: 'M11 19c9-10 17 10 26 0M11 29c9-10 17 10 26 0',
};

export type Logo = { symbol: keyof typeof SYMBOL_PATHS; color: string };

/** Returns `logo` as a square PNG. */
export function renderLogo({ symbol, color }: Logo): Promise<Buffer> {
  if (!(symbol in SYMBOL_PATHS)) throw new Error(`No logo symbol is named "${symbol}".`);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="${LOGO_SIZE_PIXELS}" height="${LOGO_SIZE_PIXELS}">
      <rect width="48" height="48" fill="${color}" />
      <path d="${SYMBOL_PATHS[symbol]}" fill="none" stroke="white" stroke-width="3"
        stroke-linecap="round" stroke-linejoin="round" />
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
