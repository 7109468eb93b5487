import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TOUCH_TARGET, themedStyles, useColors } from '@/core/theme';

export function SwipeToRemove({
  swipingRef,
  onRemove,
  children,
}: {
  /** True during a swipe which, with a mouse, ends in a click on the row. */
  swipingRef: RefObject<boolean>;
  onRemove(): Promise<void>;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={2 * TOUCH_TARGET}
      onSwipeableOpenStartDrag={() => {
        swipingRef.current = true;
      }}
      onSwipeableClose={() => {
        swipingRef.current = false;
      }}
      onSwipeableOpen={() => {
        // The row is still there if the removal could not be saved.
        void onRemove().then(() => swipeable.current?.close());
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Trash size={22} color={colors.danger} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: {
    width: 3 * TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerTint,
  },
}));
