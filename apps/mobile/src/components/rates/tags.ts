import { type RankedQuote, type ShippingOption, spareText, type Timing, timingOf } from '@luggage/core';
import type { Chip } from '../../kit/StateChip';
import type { Tone } from '../../kit/tokens';

export const TIMING_TONES: Record<Timing, Tone> = {
  late: 'trouble',
  just_in_time: 'waiting',
  day_to_spare: 'good',
  too_early: 'waiting',
};

interface Standing {
  deadline: string | null;
  recommended: ShippingOption | undefined;
  /** The one to offer beside a recommendation that leaves no day to spare. */
  safer?: ShippingOption;
}

/** The one thing most worth saying about a service. A warning comes before any praise. */
export function tagOf(
  { quote, cheapest, fastest }: RankedQuote<ShippingOption>,
  { deadline, recommended, safer }: Standing,
): Chip | undefined {
  if (deadline) {
    const timing = timingOf(quote, deadline);
    if (timing === 'late' || timing === 'too_early')
      return { tone: TIMING_TONES[timing], label: spareText(quote, deadline) };
    if (quote === recommended) return { tone: 'moving', label: 'Recommended' };
    if (quote === safer) return { tone: 'good', label: 'Day to spare' };
  }
  if (cheapest) return { tone: 'finished', label: 'Cheapest' };
  return fastest ? { tone: 'finished', label: 'Fastest' } : undefined;
}
