import { t } from '@lingui/core/macro';
import { PAYPAL_CANCEL_PATH, PAYPAL_RETURN_PATH } from '@private-driver/core/contracts';
import { useState } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { Button } from '../../../components/ui/Button';
import { Footer } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/States';

// A card check draws frames of its own making, which the default list would cancel on iOS. Any
// other scheme, such as a bank's app, is handed to the system.
const LOADED_IN_PLACE = ['http://*', 'https://*', 'about:*', 'blob:*', 'data:*'];

/** 'capture' or 'cancel' when PayPal sends the payer to this address, and otherwise null. */
function checkoutExit(url) {
  // The server's public address need not be the one that the app calls, so the path decides.
  const [address] = url.split(/[?#]/);
  if (address.endsWith(PAYPAL_RETURN_PATH)) return 'capture';
  return address.endsWith(PAYPAL_CANCEL_PATH) ? 'cancel' : null;
}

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
          title={t`PayPal’s page did not load`}
          action={{ label: t`Try again`, onPress: () => setFailed(false) }}
        />
      ) : (
        <WebView
          aria-label="PayPal"
          source={{ uri: url }}
          originWhitelist={LOADED_IN_PLACE}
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
          label={t`Open in browser`}
          onPress={() => Linking.openURL(url)}
        />
      </Footer>
    </>
  );
}
