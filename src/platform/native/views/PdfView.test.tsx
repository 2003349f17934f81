import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';
import { PdfView } from './PdfView';

// The library's real JavaScript runs; events are the native view's own messages.
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

function renderPdfView(os: 'android' | 'ios' = 'ios') {
  Platform.OS = os;
  Image.resolveAssetSource = jest.fn().mockImplementation(source => source);
  const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
  render(
    <PdfView
      path="/cache/Gas: 5% #2.pdf"
      backgroundColor="#000000"
      {...callbacks}
    />,
  );
  const nativeView = screen.root.find(
    node => typeof node.type === 'string' && 'path' in node.props,
  );
  return {
    ...callbacks,
    nativeView,
    emitMessage: (message: string) =>
      fireEvent(nativeView, 'change', { nativeEvent: { message } }),
  };
}

test.each([
  ['android', 'file:///cache/Gas%3A%205%25%20%232.pdf'],
  ['ios', '/cache/Gas: 5%25 #2.pdf'],
] as const)('encodes path as the %s view expects', (os, expectedPath) => {
  expect(renderPdfView(os).nativeView.props.path).toBe(expectedPath);
});

test('reports page 1 after loading', () => {
  const { emitMessage, onPageChange } = renderPdfView();

  emitMessage('loadComplete|4|595|842|[]');

  expect(onPageChange).toHaveBeenCalledWith(1, 4);
});

test('reports a page change', () => {
  const { emitMessage, onPageChange } = renderPdfView();

  emitMessage('pageChanged|3|4');

  expect(onPageChange).toHaveBeenCalledWith(3, 4);
});

test.each([
  ['password_protected', 'Password required or incorrect password.'],
  ['unreadable', 'Load pdf failed. path=/cache/document'],
])('reports %s for "%s"', (expectedReason, message) => {
  const { emitMessage, onError } = renderPdfView();

  emitMessage(`error|${message}`);

  expect(onError).toHaveBeenCalledWith(expectedReason);
});
