import {
  LEADING,
  pointAt,
  textOn,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { Point } from '@offline-transit/timetable/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type LatLng } from 'react-native-maps';
import { themedStyles, useColors } from '@/core/theme';
import { Text } from '@/core/widgets';
import { LABEL_SIZE, type MarkLabel } from './mark-labels';
import type { Mark } from './marks';

const MIDDLE = { x: 0.5, y: 0.5 };
const SIDES = { start: 'left', middle: 'center', end: 'right' } as const;

export const latLng = ({ lat, lon }: Point): LatLng => ({
  latitude: lat,
  longitude: lon,
});

/** A pin or a station. */
export function PlaceMarker({
  mark: { pin, radius, label, onPress },
  at,
}: {
  mark: Mark;
  at: Point;
}): ReactNode {
  const side = 2 * radius + 2;
  const styles = useStyles();
  const colors = useColors();
  const fill = pin?.fill ?? colors.fill;
  return (
    <Marker
      coordinate={latLng(at)}
      anchor={MIDDLE}
      accessibilityLabel={label}
      title={pin?.label}
      zIndex={pin ? 2 : 1}
      onPress={() => onPress?.()}
    >
      {pin ? (
        <View
          style={[
            styles.pin,
            !!pin.text && styles.numbered,
            {
              width: side,
              height: side,
              backgroundColor: fill,
            },
          ]}
        >
          {!!pin.text && (
            <Text
              variant="tag"
              style={{ color: textOn(fill) }}
              allowFontScaling={false}
            >
              {pin.text}
            </Text>
          )}
        </View>
      ) : (
        <View style={styles.station} />
      )}
    </Marker>
  );
}

export function NameMarker({
  label: { item, text, anchor, x, y, width, height },
  view,
}: {
  label: MarkLabel;
  view: Viewport;
}): ReactNode {
  const styles = useStyles();
  const middle = pointAt(view, { x: x + width / 2, y: y + height / 2 });
  return (
    <Marker
      coordinate={latLng(middle)}
      anchor={MIDDLE}
      onPress={() => item.onPress?.()}
    >
      <View aria-hidden style={{ width }}>
        <Text
          variant="tag"
          allowFontScaling={false}
          style={[styles.name, { textAlign: SIDES[anchor] }]}
        >
          {text}
        </Text>
      </View>
    </Marker>
  );
}

const useStyles = themedStyles((colors) => ({
  station: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.ground,
  },
  pin: { borderRadius: 16, borderWidth: 1, borderColor: colors.text },
  numbered: {
    borderWidth: 2,
    borderColor: colors.ground,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {
    fontSize: LABEL_SIZE - 1,
    lineHeight: LABEL_SIZE * LEADING,
    textShadowColor: colors.ground,
    textShadowRadius: 3,
  },
}));
