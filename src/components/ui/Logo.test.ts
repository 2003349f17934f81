import { readFileSync } from 'node:fs';
import { LOGO_PATH } from './Logo';

test('draws the path of the SVG from which the app icons are generated', () => {
  expect(readFileSync('src/assets/logo.svg', 'utf8')).toContain(
    ` d="${LOGO_PATH}"`,
  );
});
