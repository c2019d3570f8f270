import { t } from '@lingui/core/macro';
import { hasExpired, paperState, paperWarning } from '@private-driver/core/papers';
import { italianDay } from '@private-driver/core/time';
import { documentName } from '@private-driver/core/words/papers';
import { paperVerdict } from '@private-driver/core/words/terms';
import { formatDay } from '@private-driver/core/words/time';
import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Gallery } from '../files/Gallery';
import { PdfViewer } from '../files/PdfViewer';
import { Chip } from '../ui/Chip';
import { Icon, IconTile } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

const paperLabel = {
  refused: () => t({ message: 'Refused', context: 'document' }),
  expired: () => t({ message: 'Expired', context: 'document' }),
  verified: () => t({ message: 'Verified', context: 'document' }),
};

function badgeOf(document, today, travelDay) {
  if (document.refusalReason) return { label: paperLabel.refused(), tone: 'danger' };
  if (hasExpired(document, today)) return { label: paperLabel.expired(), tone: 'danger' };
  const state = paperState(document, travelDay ?? today);
  if (state === 'unchecked') return { label: paperVerdict(state), tone: 'muted' };
  if (state === 'expires') return { label: paperVerdict(state), tone: 'danger' };
  const provesTrip = !travelDay || state === 'valid';
  return {
    label: paperLabel.verified(),
    tone: provesTrip ? 'success' : 'muted',
    icon: 'shield-checkmark',
  };
}

function expiryOf({ expiresOn }) {
  if (!expiresOn) return paperVerdict('no_expiry');
  const day = formatDay(expiresOn);
  return t`Until ${day}`;
}

/**
 * A document with its badge and expiry, which opens on a tap. It is judged on `travelDay`, if given,
 * and its `own` driver is warned before it expires. A child goes beside it, and `actions` below.
 */
export function DocumentRow({ document, travelDay, own = false, actions, children }) {
  const [open, setOpen] = useState(false);
  const today = italianDay(useNow());
  const badge = badgeOf(document, today, travelDay);
  const { contentType, fileUrl, backFileUrl, refusalReason } = document;
  const isPdf = contentType === 'application/pdf';
  const name = documentName(document.type);
  const warning = own && paperWarning(document, today) === 'expiring' && t`Expires soon`;
  const facts = [expiryOf(document), backFileUrl && t`Front and back`].filter(Boolean);
  const summary = [name, badge.label, warning, ...facts].filter(Boolean).join(', ');
  const viewer = { title: name, onClose: () => setOpen(false) };

  return (
    <View className="gap-2 border-b border-hairline py-2.5">
      <View className="flex-row items-center gap-2">
        <Tappable
          aria-label={t`Open ${summary}`}
          className="flex-1 flex-row items-center gap-3"
          onPress={() => setOpen(true)}
        >
          <IconTile name={isPdf ? 'document-text-outline' : 'image-outline'} tone="muted" />
          <View className="flex-1 gap-1">
            <Text variant="strong">{name}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Chip {...badge} />
              {warning && <Chip label={warning} />}
              <Text variant="small" className="shrink">
                {facts.join(' · ')}
              </Text>
            </View>
          </View>
          {!children && <Icon name="chevron-forward" size={18} tone="hint" />}
        </Tappable>
        {children}
      </View>
      {Boolean(refusalReason) && (
        <Text tone="danger" className="pl-12">
          {refusalReason}
        </Text>
      )}
      {actions}
      {open && isPdf && <PdfViewer document={document} {...viewer} />}
      {open && !isPdf && <Gallery photos={[fileUrl, backFileUrl].filter(Boolean)} {...viewer} />}
    </View>
  );
}
