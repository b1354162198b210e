import type { ReactElement } from 'react';
import { Text } from '../kit/Text';

interface Props {
  about: 'labels' | 'locations';
  notice: string | null | undefined;
}

export function CarrierNote({ about, notice }: Props): ReactElement | null {
  if (!notice) return null;
  return (
    <Text variant="small" testID="carrier-notice">{`The carrier marks these ${about} “${notice}”.`}</Text>
  );
}
