import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';

const PDFJS_DIRECTORY_URL = `${location.origin}/pdfjs`;
const RENDER_SCALE = 2;

async function renderPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({scale: RENDER_SCALE});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvas, viewport}).promise;
  return canvas;
}

/** Resolves to one canvas per page. */
async function renderPdf(url) {
  const pdfjs = await import(`${PDFJS_DIRECTORY_URL}/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_DIRECTORY_URL}/pdf.worker.min.mjs`;
  const task = pdfjs.getDocument({url, verbosity: pdfjs.VerbosityLevel.ERRORS});
  try {
    const pdf = await task.promise;
    return await Promise.all(
      Array.from({length: pdf.numPages}, (_, index) =>
        renderPage(pdf, index + 1),
      ),
    );
  } finally {
    await task.destroy();
  }
}

export function createPdfView(getDisplayUri) {
  return function PdfView({path, accessibilityLabel, style, onError}) {
    const pagesRef = useRef(null);

    const showPages = useEffectEvent(canvases => {
      pagesRef.current.replaceChildren(...canvases);
    });
    const reportError = useEffectEvent(error => onError?.(error));

    useEffect(() => {
      let isCurrent = true;
      renderPdf(getDisplayUri(path)).then(
        canvases => isCurrent && showPages(canvases),
        error => isCurrent && reportError(error),
      );
      return () => {
        isCurrent = false;
      };
    }, [path]);

    return (
      <View style={style}>
        <div
          ref={pagesRef}
          className="document-view pdf-pages"
          role="document"
          aria-label={accessibilityLabel}
        />
      </View>
    );
  };
}
