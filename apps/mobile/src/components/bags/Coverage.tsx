import { coverageFeeCents, formatCents, INCLUDED_LIABILITY_CENTS, LIMITS, readCents } from '@luggage/core';
import type { ReactElement } from 'react';
import type { BagDraft } from '../../data/bag-draft';
import { SwitchRow } from '../../kit/SwitchRow';
import { Text } from '../../kit/Text';

const INCLUDED = formatCents(INCLUDED_LIABILITY_CENTS).replace('.00', '');

function coverageText({ coverage, declaredValueCents: typed }: BagDraft): string {
  if (!coverage) return `Without it, liability for loss or damage is limited to ${INCLUDED}.`;
  const value = readCents(typed);
  if (!value.ok || value.value > LIMITS.maxDeclaredValueCents)
    return `Costs 1% of the value above ${INCLUDED}.`;
  const fee = coverageFeeCents({ declaredValueCents: value.value, coverage });
  return `Covers ${formatCents(value.value)} ${fee ? `for ${formatCents(fee)}` : 'at no charge'}.`;
}

interface Props {
  bag: BagDraft;
  onChange: (coverage: boolean) => void;
}

export function Coverage({ bag, onChange }: Props): ReactElement {
  if (bag.bagModelId)
    return <Text variant="note">{`Our bags always include coverage. ${coverageText(bag)}`}</Text>;
  return (
    <SwitchRow
      label="Declared value coverage"
      note={coverageText(bag)}
      value={bag.coverage}
      onChange={onChange}
      testID="bag-coverage"
    />
  );
}
