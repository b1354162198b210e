import { formatSides, type Product } from '@luggage/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { type BagDraft, bagDraftName, type BagValues, measuredBags, readBag } from '../../data/bag-draft';
import { Unfold } from '../../device/Motion';
import { outlined } from '../../kit/shapes';
import { Stack } from '../../kit/Stack';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { color, corner, space, tones } from '../../kit/tokens';
import { picturesOf } from '../product-pictures';
import { BagFields, type FocusRequest } from './BagFields';
import { BagPicture } from './BagPicture';
import { presetOf } from './presets';

interface Props {
  bag: BagDraft;
  /** Set for one of our bags. */
  model: Product | undefined;
  position: number;
  /** Names a bag that has no nickname. */
  number: number;
  /** Set while this is the open bag. */
  focusOn: FocusRequest | undefined;
  checked: boolean;
  canDuplicate: boolean;
  onEdit: (key: string, changes: Partial<BagValues>) => void;
  onToggle: (key: string) => void;
  onDuplicate: (bag: BagDraft) => void;
  onRemove: (bag: BagDraft, position: number) => void;
}

function summaryOf(bag: BagDraft, open: boolean): { text: string; tint?: string } {
  const [measured] = measuredBags([bag]);
  if (measured) return { text: `${formatSides(measured)} · ${measured.weightLb} lb` };
  if (!open) return { text: Object.values(readBag(bag).problems)[0] ?? '', tint: tones.trouble.text };
  const [unweighed] = measuredBags([{ ...bag, weightLb: '1', declaredValueCents: '0' }]);
  return { text: unweighed ? formatSides(unweighed) : 'Enter its size and weight' };
}

/** Typing in one bag renders no other. */
export const BagCard = memo(function BagCard(props: Props): ReactElement {
  const { bag, model, position, focusOn, checked, canDuplicate, onEdit, onToggle, onDuplicate, onRemove } =
    props;
  // A typed letter shows first, and the words made from it follow.
  const described = useDeferredValue(bag);
  const picture = model ? picturesOf(model.sku)[0] : presetOf(described)?.picture;
  const name = bagDraftName(described, props.number);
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
        onPress={() => onDuplicate(bag)}
        testID="bag-duplicate"
      />
      <TextLink
        icon={Trash}
        label="Remove"
        spokenLabel={`Remove ${name}`}
        color={tones.trouble.text}
        onPress={() => onRemove(bag, position)}
        testID="bag-remove"
      />
    </Stack>
  );
  return (
    <View style={outlined} testID={`bag-${position}`}>
      <Tappable
        aria-expanded={!!focusOn}
        onPress={() => onToggle(bag.key)}
        style={styles.head}
        testID={`bag-${position}-toggle`}
      >
        <BagPicture picture={picture} packaging={bag.packaging} style={styles.picture} />
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text variant="note" color={summary.tint}>
            {summary.text}
          </Text>
        </Stack>
        <Chevron size={20} color={color.faint} />
      </Tappable>
      {focusOn && (
        <Unfold style={styles.body}>
          <BagFields bag={bag} model={model} checked={checked} focusOn={focusOn} onEdit={onEdit} />
          {actions}
        </Unfold>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  picture: { width: 48, height: 48, borderRadius: corner.card },
  body: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
