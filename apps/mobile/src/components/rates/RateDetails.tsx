import { formatCents, type ServicePrice, sum } from '@luggage/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Unfold } from '../../device/Motion';
import { Stack } from '../../kit/Stack';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';
import { ChargeList } from './ChargeList';
import { SavingTips } from './SavingTips';
import { TimingNote } from './TimingNote';

interface Props {
  quote: ServicePrice;
  safer: ServicePrice | undefined;
  deadline: string | null;
  bagNames: string[];
  open: boolean;
  onToggle: () => void;
  onEditBags?: () => void;
}

/** Under the chosen service: a line on its timing and on what could be saved, which opens to the rest. */
export function RateDetails(props: Props): ReactElement {
  const { quote, safer, deadline, bagNames, open, onToggle, onEditBags } = props;
  const savingCents = sum(quote.parcels.flatMap(({ advice }) => advice.map((tip) => tip.savingCents)));
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <>
      <Tappable
        aria-expanded={open}
        onPress={onToggle}
        style={styles.opener}
        testID={`details-${quote.serviceCode}`}
      >
        <Stack gap="none" style={styles.words}>
          {deadline && <TimingNote service={quote} deadline={deadline} safer={safer} />}
          {savingCents > 0 && (
            <Text
              variant="note"
              color={color.green}
            >{`Repacking could save ${formatCents(savingCents)}`}</Text>
          )}
          {!deadline && savingCents === 0 && <Text variant="note">All fees and tax included</Text>}
        </Stack>
        <Stack row gap="xs">
          <Text variant="label">Charges</Text>
          <Chevron size={16} color={color.text} />
        </Stack>
      </Tappable>
      {open && (
        <Unfold style={styles.details}>
          <SavingTips quote={quote} bagNames={bagNames} onEditBags={onEditBags} />
          <ChargeList quote={quote} bagNames={bagNames} />
        </Unfold>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingVertical: 6,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  details: { gap: space.md, paddingBottom: space.md },
});
