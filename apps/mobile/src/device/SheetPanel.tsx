import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SheetPanelProps } from './sheet-panel';

/** A drag closes the sheet if it would pass this many points, had it coasted on for a moment. */
const CLOSING_DISTANCE = 120;
const COASTING_SECONDS = 0.1;
const SETTLING = { overshootClamping: true, reduceMotion: ReduceMotion.System };

/** Follows a finger down, then closes or springs back. */
export function SheetPanel({
  header,
  grip,
  children,
  onClose,
  style,
  testID,
}: SheetPanelProps): ReactElement {
  const offset = useSharedValue(0);
  const drag = Gesture.Pan()
    // Less than this is a tap on the close button.
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, finished) => {
      if (finished && translationY + velocityY * COASTING_SECONDS > CLOSING_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withSpring(0, SETTLING));
    });
  const dragged = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Animated.View style={[style, dragged]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} testID={`${testID}-handle`}>
          {grip}
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
