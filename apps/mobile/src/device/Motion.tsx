import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInUp, ReduceMotion, ZoomIn } from 'react-native-reanimated';

const UNFOLDING = FadeInUp.duration(180).reduceMotion(ReduceMotion.System);
// It waits for the screen that it is on to arrive.
const POPPING = ZoomIn.springify().delay(250).reduceMotion(ReduceMotion.System);

/** What a card shows once it is opened. */
export function Unfold(props: ViewProps): ReactElement {
  return <Animated.View {...props} entering={UNFOLDING} />;
}

/** A mark of success. */
export function PopIn(props: ViewProps): ReactElement {
  return <Animated.View {...props} entering={POPPING} />;
}
