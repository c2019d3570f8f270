import { documentName } from '@private-driver/core/words/papers';
import { hasBadge } from '@private-driver/core/papers';
import { formatDay } from '@private-driver/core/words/time';
import { italianDay } from '@private-driver/core/time';
import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Chip } from '../ui/Chip';
import { Gallery } from '../files/Gallery';
import { Icon, IconTile } from '../ui/Icon';
import { PdfViewer } from '../files/PdfViewer';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

function badgeOf(document, today) {
  if (hasBadge(document, today)) {
    return { label: 'Verified', tone: 'success', icon: 'shield-checkmark' };
  }
  return document.expiresOn && document.expiresOn < today
    ? { label: 'Expired', tone: 'danger' }
    : { label: 'Not checked', tone: 'muted' };
}

/** A document with its badge and expiry, which opens on a tap. A button as its child goes beside it. */
export function DocumentRow({ document, label = documentName(document.type), children }) {
  const [open, setOpen] = useState(false);
  const badge = badgeOf(document, italianDay(useNow()));
  const expiry = document.expiresOn ? `Until ${formatDay(document.expiresOn)}` : 'Expiry not given';
  const isPdf = document.contentType === 'application/pdf';
  const viewer = { title: label, onClose: () => setOpen(false) };

  return (
    <View className="flex-row items-center gap-2 border-b border-hairline py-2.5">
      <Tappable
        aria-label={`Open ${label}, ${badge.label}, ${expiry}`}
        className="flex-1 flex-row items-center gap-3"
        onPress={() => setOpen(true)}
      >
        <IconTile name={isPdf ? 'document-text-outline' : 'image-outline'} tone="muted" />
        <View className="flex-1 gap-1">
          <Text variant="strong">{label}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Chip {...badge} />
            <Text variant="small">{expiry}</Text>
          </View>
        </View>
        {!children && <Icon name="chevron-forward" size={18} tone="hint" />}
      </Tappable>
      {children}
      {open && isPdf && <PdfViewer document={document} {...viewer} />}
      {open && !isPdf && <Gallery photos={[document.fileUrl]} {...viewer} />}
    </View>
  );
}
