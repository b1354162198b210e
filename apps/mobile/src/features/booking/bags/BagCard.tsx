import { formatSides } from '@luggage/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Luggage from 'lucide-react-native/icons/luggage';
import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { type BagDraft, bagDraftName, measuredBags, readBag } from '../../../data/bag-draft';
import { useAppSelector } from '../../../data/store';
import { IconWell } from '../../../kit/IconWell';
import { outlined } from '../../../kit/shapes';
import { Stack } from '../../../kit/Stack';
import { Tappable } from '../../../kit/Tappable';
import { Text } from '../../../kit/Text';
import { TextLink } from '../../../kit/TextLink';
import { color, space, tones } from '../../../kit/tokens';
import { BagFields, type FocusRequest } from './BagFields';

interface Props {
  position: number;
  /** Set while this is the open bag. */
  focusOn: FocusRequest | undefined;
  checked: boolean;
  canDuplicate: boolean;
  onToggle: (position: number) => void;
  onDuplicate: (position: number) => void;
  onRemove: (position: number) => void;
}

function summaryOf(bag: BagDraft, open: boolean): { text: string; tint?: string } {
  const [measured] = measuredBags([bag]);
  if (measured) return { text: `${formatSides(measured)} · ${measured.weightLb} lb` };
  if (!open) return { text: Object.values(readBag(bag).problems)[0] ?? '', tint: tones.trouble.text };
  const [unweighed] = measuredBags([{ ...bag, weightLb: '1', declaredValueCents: '0' }]);
  return { text: unweighed ? formatSides(unweighed) : 'Enter its size and weight' };
}

/** Reads its own bag from the store, so that typing in one bag renders no other. */
export const BagCard = memo(function BagCard(props: Props): ReactElement | null {
  const { position, focusOn, checked, canDuplicate, onToggle, onDuplicate, onRemove } = props;
  const bag = useAppSelector((state) => state.draft.bags[position - 1]);
  // A typed letter shows first, and the words made from it follow.
  const described = useDeferredValue(bag);
  if (!bag || !described) return null;
  const name = bagDraftName(described, position);
  const summary = summaryOf(described, !!focusOn);
  const Chevron = focusOn ? ChevronUp : ChevronDown;
  const actions = (
    <Stack row spread wrap gap="none">
      <TextLink
        icon={Copy}
        label="Duplicate"
        spokenLabel={`Duplicate ${name}`}
        color={color.text}
        disabled={!canDuplicate}
        onPress={() => onDuplicate(position)}
        testID="bag-duplicate"
      />
      <TextLink
        icon={Trash}
        label="Remove"
        spokenLabel={`Remove ${name}`}
        color={tones.trouble.text}
        onPress={() => onRemove(position)}
        testID="bag-remove"
      />
    </Stack>
  );
  return (
    <View style={outlined} testID={`bag-${position}`}>
      <Tappable
        aria-expanded={!!focusOn}
        onPress={() => onToggle(position)}
        style={styles.head}
        testID={`bag-${position}-toggle`}
      >
        <IconWell icon={bag.packaging === 'box' ? Package : Luggage} />
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="note" color={summary.tint}>
            {summary.text}
          </Text>
        </Stack>
        <Chevron size={20} color={color.faint} />
      </Tappable>
      {focusOn && (
        <Stack gap="xs" style={styles.body}>
          <BagFields bag={bag} problems={readBag(bag).problems} checked={checked} focusOn={focusOn} />
          {actions}
        </Stack>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  body: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
