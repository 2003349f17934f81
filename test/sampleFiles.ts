function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

const SIGNATURES = {
  jpeg: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0),
  png: Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a),
  heic: encodeText('\0\0\0\x18ftypheic'),
  heic10Bit: encodeText('\0\0\0\x18ftypheix'),
  pdf: encodeText('%PDF-1.7\n'),
  docx: Uint8Array.of(0x50, 0x4b, 0x03, 0x04),
};

/** Returns a real signature followed by pseudo-random bytes that depend on seed. */
export function buildFileBytes(
  format: keyof typeof SIGNATURES,
  sizeBytes: number = 256,
  seed: number = 1,
): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  let state = seed;
  for (let index = 0; index < sizeBytes; index++) {
    state = (state * 48271) % 2147483647;
    bytes[index] = state;
  }
  bytes.set(SIGNATURES[format]);
  return bytes;
}

/** Returns a valid PDF with one page for each list of ASCII lines. */
export function buildPdfDocument(
  pages: readonly (readonly string[])[],
): Uint8Array {
  const pageObjects = pages.flatMap((lines, index) => {
    const content = `BT /F1 16 Tf 28 TL 64 780 Td ${lines.map(line => `(${line}) '`).join(' ')} ET`;
    return [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ];
  });
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageObjects,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return encodeText(
    `${body}${crossReferences}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}
