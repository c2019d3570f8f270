// Android's WebView draws no PDF.
export { PdfReady as PdfPages } from './PdfReady';
