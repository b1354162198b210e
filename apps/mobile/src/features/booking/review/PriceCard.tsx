import { counted, formatCents, INCLUDED_LIABILITY_CENTS } from '@luggage/core';
import type { ReactElement } from 'react';
import { bagDraftName } from '../../../data/bag-draft';
import { LEG_NAMES, legOf } from '../../../data/legs';
import { useAppSelector } from '../../../data/store';
import { AmountLine } from '../../../kit/AmountLine';
import { Card } from '../../../kit/Card';
import { Text } from '../../../kit/Text';
import { DiscountLine } from '../../../components/DiscountLine';
import { Countdown } from '../rates/Countdown';
import { type LegCharge, whenCharged } from './charges';

export function PriceCard({ charge, oneOfTwo }: { charge: LegCharge; oneOfTwo: boolean }): ReactElement {
  const { leg, quote } = charge;
  const { bags, rates } = useAppSelector(({ draft }) => legOf(draft, leg));
  const code = useAppSelector(({ draft }) => draft.promo?.code);
  const uncovered = bags.filter((bag) => !bag.coverage).length;
  return (
    <Card testID="price-card">
      {quote.parcels.map(({ rateCents }, at) => (
        <AmountLine
          key={at}
          label={bagDraftName(bags[at], at + 1)}
          value={formatCents(rateCents)}
          testID={`line-bag-${at + 1}`}
        />
      ))}
      {quote.pickupCents > 0 && (
        <AmountLine label="Pickup" value={formatCents(quote.pickupCents)} testID="line-pickup" />
      )}
      <AmountLine
        label="Declared value coverage"
        value={formatCents(quote.coverageCents)}
        testID="line-coverage"
      />
      <DiscountLine code={code} cents={charge.discountCents} testID="line-discount" />
      <AmountLine label="Tax" value={formatCents(charge.taxCents)} testID="line-tax" />
      <AmountLine
        total
        label={oneOfTwo ? `${LEG_NAMES[leg]} total` : 'Total'}
        value={formatCents(charge.totalCents)}
        testID={oneOfTwo ? 'leg-total' : 'review-total'}
      />
      {oneOfTwo && charge.booksOn && (
        <Text variant="note">{`We make these labels ${whenCharged(charge)} and charge you then, never more than this total.`}</Text>
      )}
      {uncovered > 0 && (
        <Text variant="note">
          {`${counted(uncovered, 'bag has', 'bags have')} no coverage, so liability is limited to ${formatCents(INCLUDED_LIABILITY_CENTS)} a bag.`}
        </Text>
      )}
      {rates && <Countdown rates={rates} />}
    </Card>
  );
}
