import { t } from '@lingui/core/macro';
import { hasExpired } from '@private-driver/core/papers';
import { italianDay } from '@private-driver/core/time';
import { useState } from 'react';
import { paperTitle, warningLine } from '../../components/driver/PaperWarnings';
import { ConfirmDialog } from '../../components/ui/Dialog';
import { useNow } from '../../hooks/useNow';
import { bulleted } from '../../utils/bulleted';

/** `askFirst(documents, act)` runs `act`, after the `question` if one of them has expired. */
export function useExpiredQuestion(vehicles) {
  const today = italianDay(useNow());
  const [asking, setAsking] = useState(null);

  function askFirst(documents, act) {
    const lines = documents
      .filter((document) => hasExpired(document, today))
      .map((document) => warningLine(paperTitle(document, vehicles), document, today));
    if (lines.length > 0) setAsking({ lines, act });
    else act();
  }

  const question = asking && (
    <ConfirmDialog
      danger
      title={t`Accept an expired document?`}
      message={bulleted(asking.lines)}
      confirmLabel={t`Accept anyway`}
      // It does not wait, so that it has closed before the act closes the screen under it.
      onConfirm={() => void asking.act()}
      onClose={() => setAsking(null)}
    />
  );
  return { askFirst, question };
}
