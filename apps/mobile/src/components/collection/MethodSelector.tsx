import type { ReactElement } from 'react';
import type { CollectionDraft } from '../../data/collection-draft';
import { Selector } from '../../kit/Selector';

const METHODS = [
  { value: 'pickup', label: 'Pickup' },
  { value: 'dropoff', label: 'Drop-off' },
] as const;

interface Props {
  value: CollectionDraft['method'];
  onChange: (method: CollectionDraft['method']) => void;
}

export function MethodSelector(props: Props): ReactElement {
  return <Selector {...props} label="Way of collection" options={METHODS} testID="collection-method" />;
}
