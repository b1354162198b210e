import type { ReactElement } from 'react';
import type { StreetMapProps } from './street-map-props';

/** The web build asks nothing of any other host, so it has no street map. */
export function StreetMap({ fallback }: StreetMapProps): ReactElement {
  return fallback;
}
