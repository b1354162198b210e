import {
  formatCents,
  formatDelivery,
  isLate,
  perParcelWords,
  type Quote,
  type RankedQuote,
  spareWords,
} from '@luggage/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceCard } from '../../../kit/ChoiceCard';
import { Stack } from '../../../kit/Stack';
import { StateChip } from '../../../kit/StateChip';
import { Tappable } from '../../../kit/Tappable';
import { Text } from '../../../kit/Text';
import { color, space, type Tone } from '../../../kit/tokens';
import { ChargeList } from './ChargeList';
import { SavingTips } from './SavingTips';

interface Props {
  ranked: RankedQuote<Quote>;
  chosen: boolean;
  recommended: boolean;
  needBy: string | null;
  bagNames: string[];
  onChoose: (quote: Quote) => void;
}

function timingTone(quote: Quote): Tone {
  if (isLate(quote)) return 'trouble';
  return quote.spareBusinessDays ? 'good' : 'waiting';
}

export function RateCard({ ranked, chosen, recommended, needBy, bagNames, onChoose }: Props): ReactElement {
  const { quote, cheapest, fastest, outdone } = ranked;
  const [open, setOpen] = useState(false);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <ChoiceCard
      title={quote.serviceName}
      note={formatDelivery(quote.estDeliveryDate, quote.dueBy)}
      chosen={chosen}
      onPress={() => onChoose(quote)}
      testID={`rate-${quote.serviceCode}`}
      right={
        <Stack row gap="xs" style={styles.price}>
          {chosen && <CircleCheck size={18} color={color.red} />}
          <Text
            variant={outdone && !chosen ? 'strong' : 'price'}
            muted={(outdone || isLate(quote)) && !chosen}
            maxFontSizeMultiplier={1.4}
            testID={`price-${quote.serviceCode}`}
          >
            {formatCents(quote.totalCents)}
          </Text>
        </Stack>
      }
      footer={
        <>
          <Tappable
            aria-expanded={open}
            aria-label={`${perParcelWords(quote)}. Charges for ${quote.serviceName}`}
            onPress={() => setOpen(!open)}
            style={styles.opener}
            testID={`details-${quote.serviceCode}`}
          >
            <Text variant="note" style={styles.perParcel}>
              {perParcelWords(quote)}
            </Text>
            <Text variant="label">Charges</Text>
            <Chevron size={16} color={color.text} />
          </Tappable>
          {open && <ChargeList quote={quote} bagNames={bagNames} />}
          {chosen && <SavingTips quote={quote} bagNames={bagNames} />}
        </>
      }
    >
      {(cheapest || fastest || needBy) && (
        <Stack row wrap gap="xs" style={styles.chips}>
          {recommended && <StateChip tone="moving" label="Recommended" />}
          {cheapest && <StateChip tone="finished" label="Cheapest" />}
          {fastest && <StateChip tone="finished" label="Fastest" />}
          {needBy && <StateChip tone={timingTone(quote)} label={spareWords(quote, needBy)} />}
        </Stack>
      )}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  price: { alignSelf: 'flex-start' },
  chips: { marginTop: space.xs },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -space.sm,
    marginBottom: -space.md,
    borderTopWidth: 1,
    borderColor: color.rule,
  },
  perParcel: { flex: 1 },
});
