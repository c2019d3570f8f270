import { t } from '@lingui/core/macro';
import { QUOTE_MOVES } from '@private-driver/core/lifecycle';
import { Button } from '../../../components/ui/Button';

/** It stays in place, disabled, once the quote cannot be accepted. */
export function AcceptButton({ quote, onAsk, ...props }) {
  const { displayName } = quote.driver;
  const accepted = quote.status === 'accepted';
  return (
    <Button
      compact
      tight
      label={accepted ? t`Accepted` : t`Accept`}
      aria-label={accepted ? t`Accepted ${displayName}` : t`Accept ${displayName}`}
      disabled={!QUOTE_MOVES.accept.from.includes(quote.status)}
      onPress={() => onAsk({ move: 'accept', seen: quote })}
      {...props}
    />
  );
}
