import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { AvatarButton } from '../../../components/files/AvatarButton';
import { StatusChip } from '../../../components/ui/Chip';
import { Rating } from '../../../components/driver/Rating';
import { Text } from '../../../components/ui/Text';
import { PhotoSheet } from './PhotoSheet';

export function ProfileHead({ driver }) {
  const [choosing, setChoosing] = useState(false);
  const count = driver.recommendations;
  const approved = driver.status === 'approved';

  return (
    <View className="flex-row items-center gap-4">
      <AvatarButton
        driver={driver}
        icon="camera"
        label={driver.photoUrl ? t`Change your photo` : t`Add your photo`}
        onPress={() => setChoosing(true)}
      />
      <View className="flex-1 gap-1.5">
        <Text variant="heading">{driver.displayName}</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <StatusChip status={driver.status} />
          {approved && <Rating driver={driver} />}
        </View>
        {approved && (
          <Text variant="small">
            {plural(count, { one: '# recommendation', other: '# recommendations' })}
          </Text>
        )}
        {!driver.photoUrl && <Text variant="small">{t`Tap the circle to add your photo`}</Text>}
      </View>
      {choosing && (
        <PhotoSheet
          url="/driver/photo"
          title={t`Your photo`}
          hint={
            approved
              ? t`Passengers see it on every quote, and we check a new one. Face the camera in good light.`
              : t`Passengers see it on every quote. Face the camera in good light.`
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
