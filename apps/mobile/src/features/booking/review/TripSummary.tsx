import {
  counted,
  formatDay,
  formatDelivery,
  formatStreet,
  formatTown,
  formatWindow,
  PICKUP_SPOT_NAMES,
  type Quote,
} from '@luggage/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { TimingNote } from '../../../components/rates/TimingNote';
import { selectAddresses } from '../../../data/addresses';
import { measuredBags } from '../../../data/bag-draft';
import { useAppSelector } from '../../../data/store';
import { Card } from '../../../kit/Card';
import { EditableFact } from './EditableFact';

export function TripSummary({ quote }: { quote: Quote }): ReactElement {
  const { fromAddressId, toAddressId, holdFor, rates, bags, collection } = useAppSelector(
    (state) => state.draft,
  );
  const addresses = useAppSelector(selectAddresses);
  const [from, to] = [fromAddressId, toAddressId].map((id) =>
    addresses?.find((address) => address.id === id),
  );
  const deadline = rates?.answer.deadline;
  const pickup = collection.method === 'pickup';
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
      {collection.date && (
        <EditableFact
          step="Collection"
          icon={Truck}
          title={`${pickup ? 'Pickup' : 'Drop-off'} ${formatDay(collection.date)}`}
          notes={
            pickup
              ? [
                  formatWindow(collection.readyTime, collection.closeTime),
                  collection.spot && PICKUP_SPOT_NAMES[collection.spot],
                ]
              : [collection.location?.name ?? 'At any location that takes your bags']
          }
        />
      )}
      <EditableFact
        step="Rates"
        icon={CalendarCheck}
        title={`Arrives ${formatDelivery(quote.estDeliveryDate, quote.dueBy)}`}
        notes={[quote.serviceName]}
      >
        {deadline && <TimingNote service={quote} deadline={deadline} />}
      </EditableFact>
    </Card>
  );
}
