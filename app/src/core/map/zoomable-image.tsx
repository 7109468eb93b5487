import type { Size } from '@offline-transit/timetable/drawing';
import type { ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { PanZoom } from './pan-zoom';
import { useSize } from './use-size';

/** Android crashes on drawing a bitmap of over 100 MB, at 4 bytes a pixel. */
const MOST_PIXELS = 25e6;

export interface ZoomableImageProps extends Size {
  uri: string;
  label: string;
}

/** Shows a picture whole at first. `width` and `height` are its pixels. */
export function ZoomableImage({
  uri,
  label,
  ...pixels
}: ZoomableImageProps): ReactNode {
  const [size, onLayout] = useSize();
  // Phones decode a picture at its laid-out size, so it is laid out in full.
  const width = pixels.width / PixelRatio.get();
  const height = pixels.height / PixelRatio.get();
  const fit = Math.min(size.width / width, size.height / height);
  const limits = {
    minScale: 1,
    maxScale: Math.max(4, (1.5 * PixelRatio.get()) / fit),
    reach: { x: (width * fit) / 2, y: (height * fit) / 2 },
  };
  // Unless told `none`, Android shrinks a stored picture to about 2,048 pixels.
  const drawable = pixels.width * pixels.height <= MOST_PIXELS;
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <PanZoom label={label} size={size} limits={limits}>
        <Image
          testID="zoomable-image"
          source={{ uri }}
          resizeMethod={drawable ? 'none' : 'scale'}
          style={{
            position: 'absolute',
            left: (size.width - width) / 2,
            top: (size.height - height) / 2,
            width,
            height,
            transform: [{ scale: fit }],
          }}
        />
      </PanZoom>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
