import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { LargePicture } from './LargePicture';
import { Text } from '../ui/Text';
import { Viewer } from './Viewer';

const ZOOM = 2.5;

/** Stored pictures at full size, one to a page, starting at `index`. */
export function Gallery({ photos, index = 0, title, onClose }) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [page, setPage] = useState(index);
  const [zoomed, setZoomed] = useState(false);
  const pager = useRef(null);
  const count = photos.length;
  const shown = page + 1;

  function labelOf(position) {
    const number = position + 1;
    return count > 1 ? t`${title}, picture ${number} of ${count}` : title;
  }

  function turnTo(number) {
    setPage(number);
    pager.current?.scrollTo({ x: number * width, animated: false });
  }

  return (
    <Viewer
      title={title}
      onClose={onClose}
      actions={
        <IconButton
          icon={zoomed ? 'contract-outline' : 'expand-outline'}
          label={zoomed ? t`Zoom out` : t`Zoom in`}
          onPress={() => setZoomed(!zoomed)}
        />
      }
    >
      <View className="flex-1" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {zoomed ? (
          <Zoomed path={photos[page]} label={labelOf(page)} width={width} height={height} />
        ) : (
          <ScrollView
            ref={pager}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={100}
            onContentSizeChange={() => turnTo(page)}
            onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
          >
            {photos.map((path, number) => (
              <LargePicture
                key={path}
                // Only the neighbours are fetched ahead.
                path={Math.abs(number - page) <= 1 ? path : null}
                size="full"
                fit="contain"
                label={labelOf(number)}
                style={{ width, height }}
              >
                <Icon name="image-outline" size={48} tone="outline" />
              </LargePicture>
            ))}
          </ScrollView>
        )}
      </View>
      {photos.length > 1 && (
        <View className="flex-row items-center justify-center gap-5 py-3">
          <IconButton
            filled
            icon="chevron-back"
            label={t`Previous picture`}
            disabled={page <= 0}
            onPress={() => turnTo(page - 1)}
          />
          <Text aria-live="polite">{t`${shown} of ${count}`}</Text>
          <IconButton
            filled
            icon="chevron-forward"
            label={t`Next picture`}
            disabled={page >= photos.length - 1}
            onPress={() => turnTo(page + 1)}
          />
        </View>
      )}
    </Viewer>
  );
}

/** One picture, larger than the window and opened at its middle, to be dragged both ways. */
function Zoomed({ path, label, width, height }) {
  const down = useRef(null);
  const across = useRef(null);
  const spare = (length) => (length * (ZOOM - 1)) / 2;

  return (
    <ScrollView
      ref={down}
      onContentSizeChange={() => down.current.scrollTo({ y: spare(height), animated: false })}
    >
      <ScrollView
        ref={across}
        horizontal
        tabIndex={0}
        onContentSizeChange={() => across.current.scrollTo({ x: spare(width), animated: false })}
      >
        <LargePicture
          path={path}
          size="full"
          fit="contain"
          label={label}
          style={{ width: width * ZOOM, height: height * ZOOM }}
        />
      </ScrollView>
    </ScrollView>
  );
}
