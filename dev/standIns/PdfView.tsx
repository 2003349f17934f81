import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { usePlatform } from '../../src/hooks/usePlatform';
import type { PdfViewProps } from '../../src/platform/PlatformViews';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflowY: 'auto',
  padding: 8,
};

async function renderPages(url: string): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument(url).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1.5 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.width = '100%';
    await page.render({
      viewport,
      canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D,
    }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function PdfView({
  path,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const url = usePlatform().fileSystem.getFileUri(path);
  const containerRef = useRef<HTMLDivElement>(null);

  function reportPage(): void {
    if (containerRef.current) {
      const { childElementCount, clientHeight, scrollHeight, scrollTop } =
        containerRef.current;
      const scrollFraction =
        scrollTop / Math.max(scrollHeight - clientHeight, 1);
      onPageChange(
        1 + Math.round(scrollFraction * (childElementCount - 1)),
        childElementCount,
      );
    }
  }

  const loadDocument = useEffectEvent(async (documentUrl: string) => {
    try {
      containerRef.current?.replaceChildren(
        ...(await renderPages(documentUrl)),
      );
      reportPage();
    } catch (error) {
      onError(
        (error as Error).name === 'PasswordException'
          ? 'password_protected'
          : 'unreadable',
      );
    }
  });
  useEffect(() => {
    loadDocument(url);
  }, [url]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label="PDF pages"
      tabIndex={0}
      onScroll={reportPage}
      style={{ ...CONTAINER_STYLE, backgroundColor }}
    />
  );
}
