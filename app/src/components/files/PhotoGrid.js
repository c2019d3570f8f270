import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { Gallery } from './Gallery';
import { LargePicture } from './LargePicture';

const photoLabel = (number, title) => t`Photo ${number} of ${title}`;

/** Photos, two to a row, that open in the gallery. `corner(photo, number)` is laid over each. */
export function PhotoGrid({ photos, title, corner }) {
  const [shown, setShown] = useState(null);
  if (photos.length === 0) return null;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <View key={photo} className="w-1/2 p-1">
          <LargePicture
            path={photo}
            label={photoLabel(index + 1, title)}
            className="aspect-[3/2] rounded-tile bg-control"
            onPress={() => setShown(index)}
          />
          {corner && <View className="absolute right-2 top-2">{corner(photo, index + 1)}</View>}
        </View>
      ))}
      {shown !== null && (
        <Gallery photos={photos} index={shown} title={title} onClose={() => setShown(null)} />
      )}
    </View>
  );
}
