import { useState } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { Button } from '../../../components/ui/Button';
import { Footer } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/States';
import { checkoutExit } from '../../../components/booking/paymentState';

/** PayPal's approval page. `onExit` hears how the payer left it, possibly more than once. */
export function Approval({ url, onExit }) {
  const [failed, setFailed] = useState(false);

  function staysAtPaypal({ url: address }) {
    const exit = checkoutExit(address);
    if (exit) onExit(exit);
    return !exit;
  }

  return (
    <>
      {failed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="PayPal’s page did not load"
          action={{ label: 'Try again', onPress: () => setFailed(false) }}
        />
      ) : (
        <WebView
          aria-label="PayPal"
          source={{ uri: url }}
          startInLoadingState
          onShouldStartLoadWithRequest={staysAtPaypal}
          // Android does not ask before every load, such as the one after a form is posted.
          onNavigationStateChange={staysAtPaypal}
          onError={() => setFailed(true)}
        />
      )}
      <Footer>
        <Button
          compact
          variant="quiet"
          icon="open-outline"
          label="Open in browser"
          onPress={() => Linking.openURL(url)}
        />
      </Footer>
    </>
  );
}
