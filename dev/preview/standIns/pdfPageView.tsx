import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { PdfPageViewProps } from '@/services/interfaces';
import type { MemoryFileStore } from '@/test/fakes/memoryFileStore';

/** runExpo.mjs copies pdf.js here. */
const PDF_JS_URL = '/pdfjs';

async function openDocument(bytes: Uint8Array): Promise<PdfJs.PDFDocumentProxy> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ `${PDF_JS_URL}/pdf.min.mjs`);
  pdfJs.GlobalWorkerOptions.workerSrc = `${PDF_JS_URL}/pdf.worker.min.mjs`;
  return pdfJs.getDocument({
    // pdf.js transfers the buffer to its worker, so it gets a copy.
    data: bytes.slice(),
    cMapUrl: `${PDF_JS_URL}/cmaps/`,
    standardFontDataUrl: `${PDF_JS_URL}/standard_fonts/`,
    isEvalSupported: false,
  }).promise;
}

export function createPdfPageView(files: MemoryFileStore) {
  let current: { uri: string; pdf: Promise<PdfJs.PDFDocumentProxy> } | undefined;

  /** Keeps the last document open, so that turning a page does not parse it again. */
  function getDocument(uri: string): Promise<PdfJs.PDFDocumentProxy> {
    if (current?.uri !== uri) {
      current?.pdf.then((pdf) => pdf.destroy()).catch(() => undefined);
      current = { uri, pdf: openDocument(files.readFile(uri)) };
    }
    return current.pdf;
  }

  /** pdf.js draws annotations by default, and with them the boxes of existing signatures. */
  async function renderPage(uri: string, pageNumber: number, width: number) {
    const page = await (await getDocument(uri)).getPage(pageNumber);
    const scale = (width * devicePixelRatio) / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(viewport.width);
    canvas.height = Math.ceil(viewport.height);
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';
    const canvasContext = canvas.getContext('2d');
    if (!canvasContext) throw new Error('getContext("2d") returned null');
    await page.render({ canvasContext, viewport }).promise;
    return canvas;
  }

  return function PdfPageView(props: PdfPageViewProps) {
    const { uri, pageNumber, width, height } = props;
    const containerRef = useRef<HTMLDivElement>(null);
    const reportLoad = useEffectEvent(() => props.onLoad());
    const reportError = useEffectEvent(() => props.onError());

    useEffect(() => {
      let isCurrent = true;
      renderPage(uri, pageNumber, width).then(
        (canvas) => {
          if (!isCurrent) return;
          containerRef.current?.replaceChildren(canvas);
          reportLoad();
        },
        () => isCurrent && reportError(),
      );
      return () => {
        isCurrent = false;
      };
    }, [uri, pageNumber, width]);

    return <div ref={containerRef} style={{ width, height }} />;
  };
}
