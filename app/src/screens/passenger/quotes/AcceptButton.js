import { QUOTE_MOVES } from '@private-driver/core/lifecycle';
import { Button } from '../../../components/ui/Button';

/** It stays in place, disabled, once the quote cannot be accepted. */
export function AcceptButton({ quote, onAccept, ...props }) {
  const label = quote.status === 'accepted' ? 'Accepted' : 'Accept';
  return (
    <Button
      compact
      tight
      label={label}
      aria-label={`${label} ${quote.driver.displayName}`}
      disabled={!QUOTE_MOVES.accept.from.includes(quote.status)}
      onPress={() => onAccept(quote)}
      {...props}
    />
  );
}
