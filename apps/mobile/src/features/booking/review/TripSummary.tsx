import {
  counted,
  formatDay,
  formatDue,
  formatStreet,
  formatTown,
  formatWindow,
  PICKUP_SPOT_NAMES,
} from '@luggage/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { TimingNote } from '../../../components/rates/TimingNote';
import { selectAddresses } from '../../../data/addresses';
import { measuredBags } from '../../../data/bag-draft';
import type { CollectionDraft } from '../../../data/collection-draft';
import { legOf } from '../../../data/legs';
import { useAppSelector } from '../../../data/store';
import { Card } from '../../../kit/Card';
import { Text } from '../../../kit/Text';
import { tones } from '../../../kit/tokens';
import { collectionSummary, handoverWarning } from '../collection/handover-text';
import type { LegCharge } from './charges';
import { EditableFact } from './EditableFact';

function collectionNotes(collection: CollectionDraft): (string | null | false)[] {
  const { method, readyTime, closeTime, spot, note, location, noPrinter } = collection;
  if (method === 'pickup')
    return [
      [formatWindow(readyTime, closeTime), spot && PICKUP_SPOT_NAMES[spot]].filter(Boolean).join(' · '),
      note.trim() && `For the driver: ${note.trim()}`,
    ];
  return [
    location?.name ?? 'At any location that takes your bags',
    location && `${location.addressLine}, ${formatTown(location)}`,
    noPrinter && 'The counter prints your labels',
  ];
}

export function TripSummary({ charge: { leg, quote } }: { charge: LegCharge }): ReactElement {
  const { fromAddressId, toAddressId, holdFor, rates, bags, collection } = useAppSelector(({ draft }) =>
    legOf(draft, leg),
  );
  const headsHomeOn = useAppSelector(({ draft }) =>
    leg === 'return' || draft.returnOf ? draft.headsHomeOn : null,
  );
  const addresses = useAppSelector(selectAddresses);
  const [from, to] = [fromAddressId, toAddressId].map((id) =>
    addresses?.find((address) => address.id === id),
  );
  const deadline = rates?.answer.deadline;
  const handover = from && handoverWarning(collection, headsHomeOn, from);
  const pounds = measuredBags(bags).reduce((total, bag) => total + bag.weightLb, 0);
  return (
    <Card testID="trip-summary">
      {from && to && (
        <EditableFact
          step="FromTo"
          icon={MapPin}
          title={`${formatTown(from)} → ${formatTown(to)}`}
          notes={[
            `From ${formatStreet(from)}, ${from.zip}`,
            `To ${to.company ? `${to.company}, ` : ''}${formatStreet(to)}, ${to.zip}`,
            holdFor.wanted &&
              holdFor.arrivalDate &&
              `Hold for ${holdFor.guestName.trim()}, arriving ${formatDay(holdFor.arrivalDate)}`,
          ]}
        />
      )}
      <EditableFact
        step="Bags"
        icon={Luggage}
        title={counted(bags.length, 'bag')}
        notes={[`${Number(pounds.toFixed(2))} lb in all`]}
      />
      <EditableFact
        step="Collection"
        icon={Truck}
        title={collectionSummary(collection)}
        notes={collectionNotes(collection)}
      >
        {handover && (
          <Text variant="note" color={tones.waiting.text}>
            {handover}
          </Text>
        )}
      </EditableFact>
      <EditableFact
        step="Rates"
        icon={CalendarCheck}
        title={`Arrives ${formatDue(quote.estDeliveryDate, quote.dueBy)}`}
        notes={[quote.serviceName]}
      >
        {deadline && <TimingNote service={quote} deadline={deadline} />}
      </EditableFact>
    </Card>
  );
}
