import { secondsLeft } from '@luggage/core';
import { type ReactElement, useEffect, useState } from 'react';
import type { Rates } from '../../../data/rates';
import { Text } from '../../../kit/Text';
import { tones } from '../../../kit/tokens';
import { formatWait } from '../../../components/format-wait';

export function Countdown({ rates }: { rates: Rates }): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const left = secondsLeft(rates.answer, now - rates.receivedAt);
  return (
    <Text
      variant="note"
      color={left < 60 ? tones.waiting.text : undefined}
      style={{ fontVariant: ['tabular-nums'] }}
      testID="countdown"
    >
      {left > 0 ? `Prices held for ${formatWait(left)}` : 'These prices have expired'}
    </Text>
  );
}
