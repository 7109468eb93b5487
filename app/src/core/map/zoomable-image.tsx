import { use, type ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { Covered } from './covered';
import { PanZoom } from './pan-zoom';
import { pictureFraming, type Picture } from './picture-framing';
import { useSize } from './use-size';

/** Android crashes on drawing a bitmap of over 100 MB, at 4 bytes a pixel. */
const MOST_PIXELS = 25e6;

export interface ZoomableImageProps extends Picture {
  uri: string;
  label: string;
}

/** Fills the view with a picture, which zooms out to the whole. Sizes are in its pixels. */
export function ZoomableImage({
  uri,
  label,
  ...picture
}: ZoomableImageProps): ReactNode {
  const [size, onLayout] = useSize();
  const { fit, limits, home } = pictureFraming(picture, size, use(Covered).top);
  // Phones decode a picture at its laid-out size, so it is laid out in full.
  const width = picture.width / PixelRatio.get();
  const height = picture.height / PixelRatio.get();
  // Unless told `none`, Android shrinks a stored picture to about 2,048 pixels.
  const drawable = picture.width * picture.height <= MOST_PIXELS;
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <PanZoom label={label} size={size} limits={limits} home={home}>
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
            transform: [{ scale: fit * PixelRatio.get() }],
          }}
        />
      </PanZoom>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
