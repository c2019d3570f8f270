import { useState } from 'react';
import { View } from 'react-native';
import { Gallery } from './Gallery';
import { Picture } from './Picture';
import { Tappable } from '../ui/Tappable';

/** Photos, two to a row, that open in the gallery. `corner(photo, number)` is laid over each. */
export function PhotoGrid({ photos, title, corner }) {
  const [shown, setShown] = useState(null);
  if (photos.length === 0) return null;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <View key={photo} className="w-1/2 p-1">
          <Tappable aria-label={`Photo ${index + 1} of ${title}`} onPress={() => setShown(index)}>
            <Picture path={photo} className="aspect-[3/2] rounded-tile bg-control" />
          </Tappable>
          {corner && <View className="absolute right-2 top-2">{corner(photo, index + 1)}</View>}
        </View>
      ))}
      {shown !== null && (
        <Gallery photos={photos} index={shown} title={title} onClose={() => setShown(null)} />
      )}
    </View>
  );
}
