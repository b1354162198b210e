import { formatMoment } from '@luggage/core';
import type { ReactElement } from 'react';
import { Text } from '../../kit/Text';

export function CheckedAt({ instant }: { instant: string | null }): ReactElement | null {
  if (!instant) return null;
  return (
    <Text variant="small" aria-live="polite" testID="checked-at">
      Checked with the carrier {formatMoment(instant)}
    </Text>
  );
}
