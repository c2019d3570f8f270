import { t } from '@lingui/core/macro';
import { DOCUMENT_TYPES, hasExpired } from '@private-driver/core/papers';
import { italianDay } from '@private-driver/core/time';
import { documentHint, documentName } from '@private-driver/core/words/papers';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { DateField } from '../../../components/ui/DateField';
import { IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { PICTURE_SOURCES, SourceRows, UploadSheet } from './UploadSheet';
import { useUpload } from './useUpload';

const SIDES = 2;

function ChosenFile({ name, caption, action }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile name="document-attach-outline" />
      <View className="flex-1">
        {Boolean(caption) && <Text variant="small">{caption}</Text>}
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
      </View>
      <Button compact variant="quiet" {...action} />
    </View>
  );
}

/** First the file, or a photo of each side, then the expiry date, which is sent with it. */
export function DocumentSheet({ type, vehicleId, replacing, onClose }) {
  const isPublic = DOCUMENT_TYPES[type].public;
  const today = italianDay(useNow());
  const upload = useUpload();
  const [sides, setSides] = useState([]);
  const [addingBack, setAddingBack] = useState(false);
  const [expiresOn, setExpiresOn] = useState(null);
  const [front, back] = sides;
  // A browser lets a date before `min` be typed.
  const expired = hasExpired({ expiresOn }, today);

  async function choose(source) {
    const picked = await upload.choose(source, SIDES - sides.length);
    setSides([...sides, ...picked]);
    setAddingBack(false);
  }

  // A retry sends both sides again, since the front replaces the whole document.
  async function send() {
    const stop = await upload.send(sides, (_side, document) =>
      document
        ? { url: `/driver/documents/${document.id}/back` }
        : { url: '/driver/documents', fields: { type, vehicleId, expiresOn } },
    );
    if (!stop) onClose();
    else if (stop.refused) setSides(sides.slice(0, stop.index));
  }

  const dropFrom = (index, label) => ({
    label,
    disabled: upload.sending,
    onPress: () => setSides(sides.slice(0, index)),
  });
  const notes = [
    documentHint(type),
    isPublic ? t`Passengers can open this document.` : t`Only you and our staff can open it.`,
    replacing && t`The new one has no badge until we have checked it.`,
  ];

  return (
    <UploadSheet
      title={documentName(type)}
      upload={upload}
      blocked={expired || Boolean(upload.choosing)}
      onSend={front && send}
      onClose={onClose}
    >
      {!front && (
        <>
          <Text tone="muted">{notes.filter(Boolean).join(' ')}</Text>
          <SourceRows upload={upload} sources={[...PICTURE_SOURCES, 'files']} onChoose={choose} />
        </>
      )}
      {front && (
        <ChosenFile
          name={front.name}
          caption={back && t`Front side`}
          action={dropFrom(0, t`Change`)}
        />
      )}
      {back && (
        <ChosenFile name={back.name} caption={t`Back side`} action={dropFrom(1, t`Remove`)} />
      )}
      {front?.isPicture &&
        !back &&
        (addingBack ? (
          <SourceRows upload={upload} sources={PICTURE_SOURCES} onChoose={choose} />
        ) : (
          <Button
            compact
            variant="neutral"
            icon="add"
            label={t`Add a photo of the back`}
            disabled={upload.sending}
            onPress={() => setAddingBack(true)}
          />
        ))}
      {/* The end of an upload closes this sheet, which freezes iOS if a picker is open over it. */}
      {front && !upload.sending && (
        <DateField
          inline
          label={t`Expiry date`}
          value={expiresOn}
          min={today}
          onChange={setExpiresOn}
          error={expired && t`This date has passed`}
          hint={
            isPublic
              ? t`Without it, your quotes cannot say that your papers are valid`
              : t`Leave it empty if there is none`
          }
        />
      )}
    </UploadSheet>
  );
}
