import type { ReactElement } from 'react';
import type { CollectionDraft } from '../../data/collection-draft';
import { Selector } from '../../kit/Selector';

export const METHOD_NAMES = { pickup: 'Pickup', dropoff: 'Drop-off' };
const METHODS = (['pickup', 'dropoff'] as const).map((value) => ({ value, label: METHOD_NAMES[value] }));

interface Props {
  value: CollectionDraft['method'];
  onChange: (method: CollectionDraft['method']) => void;
}

export function MethodSelector(props: Props): ReactElement {
  return <Selector {...props} label="Way of collection" options={METHODS} testID="collection-method" />;
}
