import { DOCUMENT_TYPES } from '@private-driver/core/papers';
import { documentName } from '@private-driver/core/words/papers';
import { italianDay } from '@private-driver/core/time';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { DateField } from '../../../components/ui/DateField';
import { IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { useUpload } from './useUpload';
import { SourceRows, UploadSheet } from './UploadSheet';

/** First the file, then its expiry date, which is sent with it. */
export function DocumentSheet({ type, vehicleId, replacing, onClose }) {
  const label = documentName(type);
const isPublic = DOCUMENT_TYPES[type].public;
  const today = italianDay(useNow());
  const [expiresOn, setExpiresOn] = useState(null);
  const upload = useUpload({
    kind: 'document',
    fields: { type, vehicleId, expiresOn },
    onDone: onClose,
  });
  const [chosen] = upload.files;
  // A browser lets a date before `min` be typed.
  const expired = Boolean(chosen && expiresOn) && expiresOn < today;

  return (
    <UploadSheet title={label} upload={upload} blocked={expired} onClose={onClose}>
      <Text tone="muted">
        {isPublic ? 'Passengers can open this document.' : 'Only you and our staff can open it.'}
        {replacing && ' The new one has no badge until we have checked it.'}
      </Text>
      {chosen ? (
        <>
          <View className="flex-row items-center gap-3">
            <IconTile name="document-attach-outline" />
            <Text variant="strong" numberOfLines={2} className="flex-1">
              {chosen.name}
            </Text>
            {!upload.sending && (
              <Button compact variant="quiet" label="Change" onPress={upload.clear} />
            )}
          </View>
          <DateField
            label="Expiry date"
            value={expiresOn}
            min={today}
            onChange={setExpiresOn}
            error={expired && 'This date has passed'}
            hint={
              isPublic
                ? 'Without it, your quotes cannot say that your papers are valid'
                : 'Leave it empty if there is none'
            }
          />
        </>
      ) : (
        <SourceRows upload={upload} />
      )}
    </UploadSheet>
  );
}
