import { counted, formatCents, INCLUDED_LIABILITY_CENTS, type Quote } from '@luggage/core';
import type { ReactElement } from 'react';
import { bagDraftName } from '../../../data/bag-draft';
import { useAppSelector } from '../../../data/store';
import { AmountLine } from '../../../kit/AmountLine';
import { Card } from '../../../kit/Card';
import { Text } from '../../../kit/Text';
import { DiscountLine } from '../../../components/DiscountLine';
import { Countdown } from '../rates/Countdown';
import type { Checkout } from './checkout';

export function PriceCard({ quote, amounts }: { quote: Quote; amounts: Checkout['amounts'] }): ReactElement {
  const { bags, promo, rates } = useAppSelector((state) => state.draft);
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
      <DiscountLine code={promo?.code} cents={amounts.discountCents} testID="line-discount" />
      <AmountLine label="Tax" value={formatCents(amounts.taxCents)} testID="line-tax" />
      <AmountLine total label="Total" value={formatCents(amounts.totalCents)} testID="review-total" />
      {uncovered > 0 && (
        <Text variant="note">
          {`${counted(uncovered, 'bag has', 'bags have')} no coverage, so liability is limited to ${formatCents(INCLUDED_LIABILITY_CENTS)} a bag.`}
        </Text>
      )}
      {rates && <Countdown rates={rates} />}
    </Card>
  );
}
