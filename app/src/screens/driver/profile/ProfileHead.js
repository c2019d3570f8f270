import { counted } from '@private-driver/core/trip';
import { useState } from 'react';
import { View } from 'react-native';
import { AvatarButton } from '../../../components/files/AvatarButton';
import { StatusChip } from '../../../components/ui/Chip';
import { Rating } from '../../../components/driver/Rating';
import { Text } from '../../../components/ui/Text';
import { PhotoSheet } from './UploadSheet';

export function ProfileHead({ driver }) {
  const [choosing, setChoosing] = useState(false);
  const approved = driver.status === 'approved';

  return (
    <View className="flex-row items-center gap-4">
      <AvatarButton
        driver={driver}
        icon="camera"
        label={driver.photoUrl ? 'Change your photo' : 'Add your photo'}
        onPress={() => setChoosing(true)}
      />
      <View className="flex-1 gap-1.5">
        <Text variant="heading">{driver.displayName}</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <StatusChip status={driver.status} />
          {approved && <Rating driver={driver} />}
        </View>
        {approved && (
          <Text variant="small">{counted(driver.recommendations, 'recommendation')}</Text>
        )}
        {!driver.photoUrl && <Text variant="small">Tap the circle to add your photo</Text>}
      </View>
      {choosing && (
        <PhotoSheet
          kind="photo"
          title="Your photo"
          hint="Passengers see it on every quote. Face the camera in good light."
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
