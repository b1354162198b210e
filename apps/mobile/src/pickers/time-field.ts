import type { CollectionOptions } from '@luggage/core';
import type { FrameProps } from '../kit/FieldFrame';

export interface TimeFieldProps extends FrameProps {
  label: string;
  /** `HH:MM` */
  value: string;
  onChange: (time: string) => void;
  /** Guides the picker. Android's ignores the earliest and latest, so check the value afterwards. */
  window: CollectionOptions['window'];
}
