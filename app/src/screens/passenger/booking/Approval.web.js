import { t } from '@lingui/core/macro';
import { Button } from '../../../components/ui/Button';
import { Body, Footer } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';

// PayPal refuses to be framed, so it gets a tab. The order exists before the tap, because browsers
// allow a new tab only as the direct result of one; where even that is blocked, this tab goes.
function openPaypal(url) {
  const tab = window.open('', '_blank');
  if (tab) tab.opener = null;
  (tab ?? window).location.assign(url);
}

/** The page that PayPal returns to finishes the payment, and the app hears of it from the server. */
export function Approval({ url, payable, onExit, children }) {
  if (!payable) return <Body>{children}</Body>;
  return (
    <>
      <Body>
        {children}
        <Text tone="muted" className="text-center">
          {t`PayPal opens in a new tab. This page follows as soon as you have paid.`}
        </Text>
      </Body>
      <Footer>
        <Button icon="logo-paypal" label={t`Continue to PayPal`} onPress={() => openPaypal(url)} />
        <Button
          compact
          variant="quiet"
          label={t`Cancel payment`}
          onPress={() => onExit('cancel')}
        />
      </Footer>
    </>
  );
}
