import { type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { FieldFrame, type FrameProps } from './FieldFrame';
import type { Icon } from './icon';
import { fieldBox } from './shapes';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, space } from './tokens';

interface Props extends FrameProps {
  label: string;
  /** The choice in words, once one is made. */
  chosen: string | null | undefined;
  placeholder?: string;
  icon: Icon;
  open: boolean;
  onOpen: () => void;
  disabled?: boolean;
  /** The sheet that it opens. */
  children: ReactNode;
}

/** A field that is filled in by choosing rather than typing. */
export function PickerField(props: Props): ReactElement {
  const { chosen, placeholder = 'Choose', icon: Glyph, open, onOpen, disabled, children, ...frame } = props;
  const control = useRef<View>(null);
  const words = chosen ?? placeholder;
  return (
    <FieldFrame {...frame} control={control}>
      <Tappable
        ref={control}
        testID={frame.testID}
        aria-label={`${frame.label}: ${words}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
        style={[fieldBox, styles.box, !!frame.error && styles.atFault]}
      >
        <Text muted={!chosen} style={styles.words}>
          {words}
        </Text>
        <Glyph size={18} color={color.faint} />
      </Tappable>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingVertical: space.md, gap: space.xs },
  atFault: { borderColor: color.red },
  words: { flex: 1, fontSize: 16 },
});
