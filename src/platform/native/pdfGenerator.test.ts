import { Platform } from 'react-native';
import { fileSystem } from './fileSystem';
import { pdfGenerator } from './pdfGenerator';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('./fileSystem', () => ({
  fileSystem: { deletePath: jest.fn(), getFileSize: jest.fn() },
}));

const { generatePDF } = jest.requireMock('react-native-html-to-pdf');
const getFileSize = jest.mocked(fileSystem.getFileSize);
const HTML = '<p>Report</p>';

function generateReport() {
  return pdfGenerator.generatePdf(HTML, {
    width: 595,
    height: 842,
    margin: 48,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  generatePDF.mockResolvedValue({
    filePath: '/tmp/1.pdf',
    numberOfPages: '0',
    base64: '',
  });
  getFileSize.mockResolvedValue(20_000);
});
afterEach(() => {
  jest.useRealTimers();
});

test('resolves the path of the PDF', async () => {
  expect(await generateReport()).toBe('/tmp/1.pdf');
});

test('passes the layout and a white background', async () => {
  await generateReport();

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      padding: 48,
      bgColor: '#FFFFFF',
    }),
  );
});

test.each([
  ['android', HTML],
  ['ios', `${HTML}<style>@page { margin: 0; }</style>`],
] as const)('on %s converts %s', async (os, html) => {
  Platform.OS = os;

  await generateReport();

  expect(generatePDF).toHaveBeenCalledWith(expect.objectContaining({ html }));
});

test('deletes an empty file and rejects', async () => {
  getFileSize.mockResolvedValue(0);

  await expect(generateReport()).rejects.toThrow('0 bytes');
  expect(fileSystem.deletePath).toHaveBeenCalledWith('/tmp/1.pdf');
});

test('rejects when the library resolves without writing the file', async () => {
  getFileSize.mockRejectedValue(new Error('failed to stat path'));

  await expect(generateReport()).rejects.toThrow('failed to stat');
});

test('rejects when the library does not settle within the timeout', async () => {
  generatePDF.mockReturnValue(new Promise(() => {}));

  await expect(
    Promise.all([generateReport(), jest.advanceTimersByTimeAsync(45_000)]),
  ).rejects.toThrow('exceeded 45000 ms');
});

test('starts a conversion only after the previous one has settled', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const results = Promise.allSettled([generateReport(), generateReport()]);

  await jest.advanceTimersByTimeAsync(44_999);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  await results;
  expect(generatePDF).toHaveBeenCalledTimes(2);
});
