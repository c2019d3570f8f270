import { WebView } from 'react-native-webview';

export function PdfPages({ uri, title }) {
  return (
    <WebView
      aria-label={title}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
    />
  );
}
