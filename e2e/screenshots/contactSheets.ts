import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const COLUMN_COUNT = 5;
const PICTURES_PER_SHEET = 10;
const GAP_PIXELS = 12;

/** Joins the pictures, in order, into sheets named `<outputPrefix>-1.png` and so on. */
export async function writeContactSheets(
  picturePaths: string[],
  outputPrefix: string,
): Promise<void> {
  await mkdir(path.dirname(outputPrefix), { recursive: true });
  for (let start = 0; start < picturePaths.length; start += PICTURES_PER_SHEET) {
    const paths = picturePaths.slice(start, start + PICTURES_PER_SHEET);
    const join = { across: COLUMN_COUNT, shim: GAP_PIXELS, background: 'dimgray' };
    const sheet = paths.length > 1 ? sharp(paths, { join }) : sharp(paths[0]);
    await sheet.toFile(`${outputPrefix}-${start / PICTURES_PER_SHEET + 1}.png`);
  }
}
