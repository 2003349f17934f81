import { buildAttachment } from '../../test/builders';
import { countUtf8Bytes } from './characters';
import { getExportFilename, normalizeFilename } from './filenames';

function buildPdfAttachment(filename) {
  return buildAttachment({ taskId: 'task', filename });
}

describe('getExportFilename', () => {
  test.each([
    ['../../etc/passwd', 'etc passwd.pdf'],
    ['C:\\Users\\lease.pdf', 'C Users lease.pdf'],
    ['..', 'Untitled.pdf'],
    ['.hidden.pdf', 'hidden.pdf'],
    ['CON.pdf', '_CON.pdf'],
    ['a\nb\0c.pdf', 'a b c.pdf'],
    ['invoice.exe', 'invoice.exe.pdf'],
    ['契約書.PDF', '契約書.PDF'],
    ['عقد.pdf', 'عقد.pdf'],
  ])('converts %j to %j', (filename, expected) => {
    expect(getExportFilename(buildPdfAttachment(filename))).toBe(expected);
  });

  test('numbers a name that is already used in any case', () => {
    expect(
      getExportFilename(buildPdfAttachment('Scan.pdf'), [
        'scan.PDF',
        'Scan (2).pdf',
      ]),
    ).toBe('Scan (3).pdf');
  });

  test('fits 120 three-byte characters into 255 bytes', () => {
    expect(
      countUtf8Bytes(getExportFilename(buildPdfAttachment('契'.repeat(120)))),
    ).toBeLessThanOrEqual(255);
  });
});

describe('normalizeFilename', () => {
  test('truncates to 120 characters and keeps the extension', () => {
    expect(normalizeFilename(`${'a'.repeat(200)}.jpeg`, 'image/jpeg')).toBe(
      `${'a'.repeat(115)}.jpeg`,
    );
  });

  test('does not split a surrogate pair', () => {
    expect(normalizeFilename(`a${'🏠'.repeat(100)}`, 'image/png')).toBe(
      `a${'🏠'.repeat(57)}.png`,
    );
  });
});
