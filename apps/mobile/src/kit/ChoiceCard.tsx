import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from './icon';
import { IconWell } from './IconWell';
import { outlined } from './shapes';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { color, corner, space } from './tokens';

interface Props {
  title: string;
  note?: string;
  icon?: Icon;
  chosen: boolean;
  onPress: () => void;
  testID: string;
  /** `checkbox` where several can be chosen. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  /** Takes the place of the icon's well. */
  left?: ReactNode;
  /** At the end of the row, such as a price. */
  right?: ReactNode;
  /** Under the note. Part of the control, so it must hold no controls. */
  children?: ReactNode;
  /** Inside the outline but outside the control, so it may hold controls. */
  footer?: ReactNode;
}

export function ChoiceCard(props: Props): ReactElement {
  const { title, note, icon, chosen, role = 'radio', left, right, children, footer, ...control } = props;
  return (
    <View style={[outlined, chosen && styles.chosen]}>
      <Tappable {...control} role={role} aria-checked={chosen} style={styles.row}>
        {left ?? (icon && <IconWell icon={icon} {...(chosen && { fill: color.red, tint: color.onDark })} />)}
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          {note && <Text variant="note">{note}</Text>}
          {children}
        </View>
        {right}
        {/* A field at fault has a red outline too. The black tick tells the two apart. */}
        {chosen && (
          <View style={styles.tick}>
            <Check size={14} strokeWidth={3} color={color.onDark} />
          </View>
        )}
      </Tappable>
      {footer && <Stack style={styles.footer}>{footer}</Stack>}
    </View>
  );
}

const styles = StyleSheet.create({
  chosen: { borderColor: color.red, boxShadow: `0 0 0 1px ${color.red}` },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  tick: { padding: space.xs, borderRadius: corner.round, backgroundColor: color.text },
  words: { flex: 1, gap: 2 },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
