import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useId, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FieldFrame, type FrameProps } from './FieldFrame';
import { RoundButton } from './RoundButton';
import { fieldBox } from './shapes';
import { Text } from './Text';
import { color, space } from './tokens';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'testID'>, FrameProps {
  label: string;
  /** Shown before the value, like `$`. */
  prefix?: string;
  /** Shown after the value, like `lb`. */
  unit?: string;
  /** Marks a field whose error is shown elsewhere. */
  'aria-invalid'?: boolean;
}

export function Field(props: FieldProps): ReactElement {
  const { label, hint, error, ref, style, prefix, unit, secureTextEntry, onFocus, onBlur, ...input } = props;
  const { testID, multiline, 'aria-invalid': invalid } = input;
  const control = useRef<TextInput>(null);
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [shown, setShown] = useState(false);
  const edge = error || invalid ? color.red : focused ? color.text : color.faint;
  // People type the sign or the unit too, and it should show once.
  const [before, after] = [prefix, unit].map((mark) =>
    mark && !input.value?.toLowerCase().includes(mark) ? mark : null,
  );
  return (
    <FieldFrame {...{ label, hint, error, testID, ref, style, control, noteId }}>
      <View style={[fieldBox, { borderColor: edge }, focused && { boxShadow: `0 0 0 1px ${edge}` }]}>
        {before && (
          <Text muted style={styles.prefix}>
            {before}
          </Text>
        )}
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={color.secondary}
          {...input}
          ref={control}
          secureTextEntry={secureTextEntry && !shown}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && styles.tall,
            !!before && styles.afterPrefix,
            !!after && styles.beforeUnit,
          ]}
        />
        {after && (
          <Text muted style={styles.unit}>
            {after}
          </Text>
        )}
        {secureTextEntry && (
          <RoundButton
            bare
            icon={shown ? EyeOff : Eye}
            label={shown ? 'Hide characters' : 'Show characters'}
            onPress={() => setShown(!shown)}
            testID={`${testID}-reveal`}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: space.md,
    // Mobile Safari zooms in on anything smaller.
    fontSize: 16,
    color: color.text,
    // The box round the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 140, textAlignVertical: 'top' },
  afterPrefix: { paddingLeft: space.xs },
  beforeUnit: { paddingRight: space.xs },
  prefix: { paddingLeft: 14 },
  unit: { paddingRight: space.md },
});
