import { t } from '@lingui/core/macro';
import { LIMITS } from '@private-driver/core/limits';
import { useState } from 'react';
import { Button, IconButton } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { PhotoGrid } from '../../../components/files/PhotoGrid';
import { Section } from '../../../components/ui/Section';
import { useDeleteVehiclePhotoMutation } from './profileApi';
import { PhotoSheet } from './PhotoSheet';

export function VehiclePhotos({ vehicle: { id: vehicleId, make, model, photos } }) {
  const [deletePhoto] = useDeleteVehiclePhotoMutation();
  const [adding, setAdding] = useState(false);
  const [deleting, setDeleting] = useState(null);
  const max = LIMITS.vehiclePhotos;
  const room = max - photos.length;

  return (
    <Section title={t`Photos`}>
      <PhotoGrid
        photos={photos}
        title={`${make} ${model}`}
        corner={(photo, number) => (
          <IconButton
            filled
            icon="trash-outline"
            label={t`Delete photo ${number}`}
            onPress={() => setDeleting(photo)}
          />
        )}
      />
      <Button
        compact
        variant="neutral"
        icon="camera-outline"
        label={room > 0 ? t`Add photos` : t`At most ${max} photos`}
        disabled={room <= 0}
        onPress={() => setAdding(true)}
      />
      {adding && (
        <PhotoSheet
          url={`/driver/vehicles/${vehicleId}/photos`}
          limit={room}
          title={t`Vehicle photos`}
          hint={t`Show the outside, the seats and the boot. The first photo goes on your quotes.`}
          onClose={() => setAdding(false)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          danger
          title={t`Delete this photo?`}
          confirmLabel={t`Delete`}
          onConfirm={() => deletePhoto({ vehicleId, photo: deleting }).unwrap()}
          onClose={() => setDeleting(null)}
        />
      )}
    </Section>
  );
}
