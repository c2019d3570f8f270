import { Image, StyleSheet, View } from 'react-native';
import { useSelfRetryingPicture } from './useStoredFile';
import { classes } from '../../utils/classes';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A picture that fills a box. Its children show until there is a `uri`. */
export function PictureFrame({ uri, label, fit = 'cover', className, style, children }) {
  return (
    <View
      {...(label
        ? { role: 'img', 'aria-label': label, accessible: true }
        : { 'aria-hidden': true })}
      className={classes('items-center justify-center overflow-hidden', className)}
      style={style}
    >
      {children}
      {uri && <Image source={{ uri }} resizeMode={fit} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** A small stored picture. One that fails keeps its children until a later try works. */
export function Picture({ path, size, ...frame }) {
  return <PictureFrame uri={useSelfRetryingPicture(path, size)} {...frame} />;
}

const firstLetters = (name) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

export function Avatar({ path, name, size = 48 }) {
  return (
    <Picture
      path={path}
      className="rounded-full bg-accent-tint"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 64 ? 'title' : 'strong'} tone="accent" maxFontSizeMultiplier={1}>
        {firstLetters(name)}
      </Text>
    </Picture>
  );
}

export function VehiclePicture({ path, width = 84 }) {
  return (
    <Picture
      path={path}
      className="rounded-tile bg-control"
      style={{ width, height: (width * 2) / 3 }}
    >
      <Icon name="car-sport-outline" size={width / 3} tone="hint" />
    </Picture>
  );
}
