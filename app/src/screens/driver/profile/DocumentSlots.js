import { t } from '@lingui/core/macro';
import { documentName } from '@private-driver/core/words/papers';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/Button';
import { DocumentRow } from '../../../components/driver/DocumentRow';
import { MenuRow } from '../../../components/ui/MenuRow';
import { DocumentSheet } from './DocumentSheet';

/** A row for each of `types`, of the driver or of one vehicle: the document, or a way to add it. */
export function DocumentSlots({ documents, types, vehicleId = null }) {
  const [uploading, setUploading] = useState(null);
  const held = (type) =>
    documents.find((document) => document.type === type && document.vehicleId === vehicleId);

  return (
    <View>
      {types.map((type) => {
        const name = documentName(type);
        const open = () => setUploading({ type, replacing: Boolean(held(type)) });
        return held(type) ? (
          <DocumentRow key={type} own document={held(type)}>
            <IconButton
              filled
              icon="cloud-upload-outline"
              label={t`Replace ${name}`}
              onPress={open}
            />
          </DocumentRow>
        ) : (
          <MenuRow
            key={type}
            icon="add"
            title={name}
            detail={t`Add a photo or a PDF`}
            onPress={open}
          />
        );
      })}
      {uploading && (
        <DocumentSheet {...uploading} vehicleId={vehicleId} onClose={() => setUploading(null)} />
      )}
    </View>
  );
}
