import type { Position } from '@luggage/core';
import type { ReactElement } from 'react';

export interface StreetMapProps {
  pins: { id: string; position: Position; chosen: boolean; view: ReactElement }[];
  /** Drawn in its place while the street map loads, and whenever it cannot. */
  fallback: ReactElement;
}
