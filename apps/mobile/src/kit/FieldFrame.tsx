import {
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { ErrorText } from './ErrorText';
import { type Focusable, RevealContext } from './reveal';
import { Text } from './Text';

export interface FrameProps {
  label?: string;
  hint?: string;
  error?: string;
  testID: string;
  ref?: Ref<Focusable>;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FrameProps {
  children: ReactNode;
  /** The control that takes the focus. */
  control?: RefObject<Focusable | null>;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
}

/** A label above and a hint or error below any input. */
export function FieldFrame(props: Props): ReactElement {
  const { label, hint, error, testID, ref, style, children, control, noteId } = props;
  const frame = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(ref, () => ({
    focus(): void {
      control?.current?.focus();
      if (frame.current) reveal?.(frame.current);
    },
  }));
  return (
    <View ref={frame} collapsable={false} style={[{ gap: 6 }, style]}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      <ErrorText id={noteId} message={error} testID={`${testID}-error`} />
      {hint && !error && (
        <Text id={noteId} variant="small">
          {hint}
        </Text>
      )}
    </View>
  );
}
