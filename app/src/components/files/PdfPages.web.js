import { PdfReady } from './PdfReady';

export function PdfPages({ uri, title, onHandOver }) {
  if (!navigator.pdfViewerEnabled) return <PdfReady onHandOver={onHandOver} />;
  return <iframe src={uri} title={title} style={{ flex: 1, border: 0 }} />;
}
