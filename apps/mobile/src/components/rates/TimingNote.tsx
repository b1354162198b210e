import { type EstimatedService, formatCents, formatDay, spareText, timingOf } from '@luggage/core';
import type { ReactElement } from 'react';
import { Text } from '../../kit/Text';
import { tones } from '../../kit/tokens';
import { TIMING_TONES } from './tags';

interface Props {
  service: EstimatedService;
  deadline: string;
  /** The cheapest with a business day to spare, offered when this one leaves none. */
  safer?: EstimatedService;
}

export function TimingNote({ service, deadline, safer }: Props): ReactElement {
  const timing = timingOf(service, deadline);
  // Just in time is often the recommendation, and should not read as a fault.
  const tint = timing === 'just_in_time' ? undefined : tones[TIMING_TONES[timing]].text;
  const extraCents = safer ? safer.totalCents - service.totalCents : 0;
  const difference = `${formatCents(Math.abs(extraCents))} ${extraCents < 0 ? 'less' : 'more'}`;
  return (
    <Text variant="note" color={tint} testID="timing-note">
      {timing === 'just_in_time' && safer
        ? `${spareText(service, deadline)}. ${safer.serviceName} leaves one, for ${difference}.`
        : `${spareText(service, deadline)} (needed ${formatDay(deadline)})`}
    </Text>
  );
}
