import { plural, t } from '@lingui/core/macro';
import { paperWarning } from '@private-driver/core/papers';
import { italianDay } from '@private-driver/core/time';
import { documentName } from '@private-driver/core/words/papers';
import { vehicleName } from '@private-driver/core/words/terms';
import { formatDay } from '@private-driver/core/words/time';
import { useNow } from '../../hooks/useNow';
import { bulleted } from '../../utils/bulleted';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

const NAMED_PAPERS = 3;

/** "Insurance (Ford Tourneo)", or the name alone for one of the driver's own documents. */
export function paperTitle({ type, vehicleId }, vehicles) {
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  return vehicle ? `${documentName(type)} (${vehicleName(vehicle)})` : documentName(type);
}

/** What is wrong with a document that has a `paperWarning`, which the line calls `paper`. */
export function warningLine(paper, document, today) {
  const warning = paperWarning(document, today);
  if (warning === 'refused') return t`${paper}: refused`;
  const day = formatDay(document.expiresOn);
  return warning === 'expired' ? t`${paper}: expired on ${day}` : t`${paper}: expires on ${day}`;
}

/** Names a driver's own documents that were refused, have expired or soon will. */
export function PaperWarnings({ driver: { documents, vehicles }, onOpen }) {
  const today = italianDay(useNow());
  const warned = documents.filter((document) => paperWarning(document, today));
  const count = warned.length;
  if (count === 0) return null;

  const lines = warned
    .slice(0, NAMED_PAPERS)
    .map((document) => warningLine(paperTitle(document, vehicles), document, today));
  const others = count - lines.length;
  if (others) lines.push(plural(others, { one: 'And # more', other: 'And # more' }));
  const inForce = warned.every((document) => paperWarning(document, today) === 'expiring');

  return (
    <Callout
      tone={inForce ? 'accent' : 'danger'}
      title={plural(count, {
        one: 'A document to replace',
        other: '# documents to replace',
      })}
      message={bulleted(lines)}
    >
      {onOpen && <Button compact variant="neutral" label={t`Open your profile`} onPress={onOpen} />}
    </Callout>
  );
}
