// Stand-ins for what moves. Nothing is animated here: each change lands at once.
import { device } from './device';

/** A builder whose settings can be read back: `.onEnd(call)` leaves `settings.onEnd`. */
function builder(settings = {}) {
  return new Proxy(
    { settings },
    {
      get: (own, name) =>
        own[name] ??
        (/^(on|active|duration|delay|springify|reduceMotion)/.test(String(name))
          ? (value) => builder({ ...settings, [name]: value })
          : undefined),
    },
  );
}

export const gestureHandler = {
  GestureHandlerRootView: 'GestureRoot',
  GestureDetector: 'GestureDetector',
  Gesture: { Pan: builder },
};

export const reanimated = ({ useState }) => ({
  __esModule: true,
  default: { View: 'View' },
  FadeInUp: builder(),
  ZoomIn: builder(),
  ReduceMotion: { System: 'system' },
  useSharedValue(initial) {
    const [value, set] = useState(initial);
    return { get: () => value, set };
  },
  useAnimatedStyle: (style) => style(),
  withSpring: (value) => value,
});

/** Like React Native's own stand-in, but on iOS it also reports when it has gone. */
export const modal = ({ createElement, useEffect, useEffectEvent }) => ({
  __esModule: true,
  default: function Modal({ visible = true, onDismiss, ...props }) {
    const gone = useEffectEvent(() => onDismiss?.());
    useEffect(() => {
      if (!visible && process.env.EXPO_OS === 'ios') void device.dismissModal().then(gone);
    }, [visible]);
    return visible ? createElement('Modal', props) : null;
  },
});
