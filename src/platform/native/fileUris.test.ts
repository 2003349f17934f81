import { convertPathToUri, convertUriToPath } from './fileUris';

const CASES = [
  ['/cache/final bill.pdf', 'file:///cache/final%20bill.pdf'],
  ['/cache/flat #4?.pdf', 'file:///cache/flat%20%234%3F.pdf'],
  ['/cache/100%25.pdf', 'file:///cache/100%2525.pdf'],
  ['/cache/敷金.pdf', 'file:///cache/%E6%95%B7%E9%87%91.pdf'],
];

test.each(CASES)('convertPathToUri encodes %s', (path, uri) => {
  expect(convertPathToUri(path)).toBe(uri);
});

test.each(CASES)('convertUriToPath restores %s', (path, uri) => {
  expect(convertUriToPath(uri)).toBe(path);
});
