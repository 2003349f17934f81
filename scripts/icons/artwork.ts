import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from '../projectRoot';

const LOGO_PATH = join(PROJECT_ROOT, 'src/assets/logo.svg');

export const WHITE = '#FFFFFF';

export const GRADIENT_COLORS = {
  start: '#14532D',
  center: '#166534',
  end: '#15803D',
};

/** In dp. Matches the first screen that React renders. */
export const LAUNCH_TILE = { size: 112, cornerRadius: 28, logoSize: 76 };

export interface Logo {
  /** An even-odd path. */
  pathData: string;
  color: string;
  viewBoxSize: number;
}

export function readLogo(): Logo {
  const svg = readFileSync(LOGO_PATH, 'utf8');
  function extractValue(pattern: RegExp): string {
    const value = pattern.exec(svg)?.[1];
    if (!value) {
      throw new Error(`${LOGO_PATH} does not match ${pattern}`);
    }
    return value;
  }
  return {
    pathData: extractValue(/\sd="([^"]+)"/),
    color: extractValue(/\sfill="(#\w{6})"/),
    viewBoxSize: Number(extractValue(/\sviewBox="0 0 (\d+) \1"/)),
  };
}

/** Returns the transform that centres logo, at logoSize, on a square canvas. */
export function calculateLogoTransform(
  logo: Logo,
  logoSize: number,
  canvasSize: number,
): { offset: number; scale: number } {
  return {
    offset: (canvasSize - logoSize) / 2,
    scale: Number((logoSize / logo.viewBoxSize).toFixed(5)),
  };
}
