import { LIMITS } from '@private-driver/core/limits';
import { useState } from 'react';
import { Button, IconButton } from '../../../components/ui/Button';
import { ConfirmDialog } from '../../../components/ui/Dialog';
import { PhotoGrid } from '../../../components/files/PhotoGrid';
import { Section } from '../../../components/ui/Section';
import { useDeleteVehiclePhotoMutation } from './onboardingApi';
import { PhotoSheet } from './UploadSheet';

export function VehiclePhotos({ vehicle: { id: vehicleId, make, model, photos } }) {
  const [deletePhoto] = useDeleteVehiclePhotoMutation();
  const [adding, setAdding] = useState(false);
  const [deleting, setDeleting] = useState(null);
  const room = LIMITS.vehiclePhotos - photos.length;

  return (
    <Section title="Photos">
      <PhotoGrid
        photos={photos}
        title={`${make} ${model}`}
        corner={(photo, number) => (
          <IconButton
            filled
            icon="trash-outline"
            label={`Delete photo ${number}`}
            onPress={() => setDeleting(photo)}
          />
        )}
      />
      <Button
        compact
        variant="neutral"
        icon="camera-outline"
        label={room > 0 ? 'Add photos' : `At most ${LIMITS.vehiclePhotos} photos`}
        disabled={room <= 0}
        onPress={() => setAdding(true)}
      />
      {adding && (
        <PhotoSheet
          kind="vehiclePhoto"
          fields={{ vehicleId }}
          limit={room}
          title="Vehicle photos"
          hint="Show the outside, the seats and the boot. The first photo goes on your quotes."
          onClose={() => setAdding(false)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          danger
          title="Delete this photo?"
          confirmLabel="Delete"
          onConfirm={() => deletePhoto({ vehicleId, photo: deleting }).unwrap()}
          onClose={() => setDeleting(null)}
        />
      )}
    </Section>
  );
}
