import { formatCents, type EstimatedService } from '@luggage/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chip } from '../../kit/StateChip';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { color, corner, space, tones } from '../../kit/tokens';

interface Props {
  service: EstimatedService;
  /** Beside the name. */
  tag: Chip | undefined;
  /** Under the name: when it arrives. */
  note: string;
  /** Under the price. */
  priceNote?: string;
  /** Plays down a service that few would want. */
  muted?: boolean;
  chosen: boolean;
  /** Without it the row is only for comparison. */
  onPress: (() => void) | undefined;
  /** Inside the outline but outside the control, so it may hold controls. */
  children?: ReactNode;
}

/** One service in two lines, so that all seven fit on a phone. */
export function RateRow(props: Props): ReactElement {
  const { service, tag, note, priceNote, chosen, children, muted, onPress } = props;
  const quiet = muted && !chosen;
  const testID = `rate-${service.serviceCode}`;
  const words = (
    <View style={styles.words}>
      <View style={styles.line}>
        <View style={styles.name}>
          <Text variant="strong" muted={quiet}>
            {service.serviceName}
          </Text>
          {tag && (
            <Text
              variant="chip"
              color={tones[tag.tone].text}
              style={[styles.tag, { backgroundColor: tones[tag.tone].fill }]}
            >
              {tag.label}
            </Text>
          )}
        </View>
        <Text variant="heading" muted={quiet} style={styles.price} testID={`price-${service.serviceCode}`}>
          {formatCents(service.totalCents)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="small">{note}</Text>
        {priceNote && <Text variant="small">{priceNote}</Text>}
      </View>
    </View>
  );
  return (
    <View style={[styles.frame, chosen && styles.chosen]}>
      {onPress ? (
        <Tappable role="radio" aria-checked={chosen} onPress={onPress} style={styles.row} testID={testID}>
          <View style={[styles.mark, chosen && styles.marked]}>
            {chosen && <Check size={14} strokeWidth={3} color={color.onDark} />}
          </View>
          {words}
        </Tappable>
      ) : (
        <View accessible style={[styles.row, { paddingLeft: NAME_INSET }]} testID={testID}>
          {words}
        </View>
      )}
      {children && <View style={styles.opened}>{children}</View>}
    </View>
  );
}

const MARK = 20;
/** Where a service's name starts, past its mark. */
export const NAME_INSET = space.md + MARK + space.sm;

const styles = StyleSheet.create({
  frame: { borderBottomWidth: 1, borderColor: color.rule },
  chosen: {
    borderColor: 'transparent',
    borderRadius: corner.card,
    boxShadow: `0 0 0 2px ${color.red}`,
    zIndex: 1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 7,
  },
  mark: {
    width: MARK,
    height: MARK,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1.5,
    borderColor: color.faint,
  },
  marked: { borderColor: color.text, backgroundColor: color.text },
  words: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    columnGap: 6,
  },
  tag: { fontSize: 11, paddingHorizontal: 6, borderRadius: corner.round, overflow: 'hidden' },
  price: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  opened: { marginHorizontal: space.md, borderTopWidth: 1, borderColor: color.rule },
});
