import {
  type ChangePreview,
  formatAddress,
  formatDay,
  formatDelivery,
  formatWindow,
  type Trip,
} from '@luggage/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { METHOD_NAMES } from '../../components/collection/MethodSelector';
import { MenuGroup } from '../../kit/MenuGroup';
import { MenuItem } from '../../kit/MenuItem';
import type { WantedTrip } from './edits';

export type Part = 'from' | 'to' | 'timing' | 'collection' | 'speed';

interface Props {
  trip: Trip;
  wanted: WantedTrip;
  preview: ChangePreview | undefined;
  onOpen: (part: Part) => void;
}

function timingNote({ holdFor, needBy }: WantedTrip): string {
  const facts = [
    holdFor.wanted &&
      holdFor.arrivalDate &&
      `Hold for ${holdFor.guestName}, arriving ${formatDay(holdFor.arrivalDate)}`,
    needBy && `Needed by ${formatDay(needBy)}`,
  ];
  return facts.filter(Boolean).join('\n') || 'None set';
}

/** Everything but the bags, a row each. */
export function TripParts({ trip, wanted, preview, onOpen }: Props): ReactElement {
  const { from, to, collection } = wanted;
  const service = preview ?? (wanted.serviceCode === trip.serviceCode ? trip : undefined);
  const opens = (part: Part): { onPress: () => void; testID: string } => ({
    onPress: () => onOpen(part),
    testID: `edit-${part}`,
  });
  return (
    <MenuGroup title="Route and days">
      <MenuItem
        icon={CircleDot}
        label={`From ${from.company ?? from.name}`}
        note={formatAddress(from)}
        {...opens('from')}
      />
      <MenuItem
        icon={MapPin}
        label={`To ${to.company ?? to.name}`}
        note={formatAddress(to)}
        {...opens('to')}
      />
      <MenuItem
        icon={Truck}
        label={`${METHOD_NAMES[collection.method]} ${formatDay(collection.date ?? trip.shipDate)}`}
        note={
          collection.method === 'pickup'
            ? formatWindow(collection.readyTime, collection.closeTime)
            : (collection.location?.name ?? 'At any location that takes your bags')
        }
        {...opens('collection')}
      />
      <MenuItem
        icon={Gauge}
        label={service?.serviceName ? `Speed: ${service.serviceName}` : 'Speed'}
        note={
          preview ? `Arrives ${formatDelivery(preview.estDeliveryDate, preview.dueBy)}` : 'Compare the speeds'
        }
        {...opens('speed')}
      />
      <MenuItem
        icon={CalendarCheck}
        label="Guest and deadline"
        note={timingNote(wanted)}
        {...opens('timing')}
      />
    </MenuGroup>
  );
}
