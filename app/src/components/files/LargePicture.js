import { t } from '@lingui/core/macro';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { classes } from '../../utils/classes';
import { PictureFrame } from './Picture';
import { usePicture } from './useStoredFile';

/**
 * A stored picture with room to say that it did not load, and then a tap tries again. With
 * `onPress` it is a button named by `label`, and `overlay` is laid over it.
 */
export function LargePicture({ path, size, label, onPress, overlay, ...frame }) {
  const { uri, retry } = usePicture(path, size);
  if (uri === null) {
    return (
      <Tappable
        className={classes('items-center justify-center gap-1 p-2', frame.className)}
        style={frame.style}
        onPress={retry}
      >
        <Icon name="cloud-offline-outline" size={24} tone="hint" />
        <Text variant="small" className="text-center">{t`The picture did not load`}</Text>
        <Text tone="accent">{t`Try again`}</Text>
      </Tappable>
    );
  }
  if (!onPress) return <PictureFrame uri={uri} label={label} {...frame} />;
  return (
    <Tappable aria-label={label} onPress={onPress}>
      <PictureFrame uri={uri} {...frame} />
      {overlay}
    </Tappable>
  );
}
