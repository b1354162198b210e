import {
  counted,
  formatCents,
  formatDay,
  isActiveTrip,
  paymentTitle,
  type Trip,
  type TripRecord,
} from '@luggage/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { PaymentNote } from '../../components/PaymentNote';
import { tripChip, tripTowns } from '../../components/trip-text';
import { useOnline } from '../../data/connection';
import { AmountLine } from '../../kit/AmountLine';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { color } from '../../kit/tokens';
import { StaffCard } from './StaffCard';
import { subjectTitle } from './status-text';
import type { TripAction } from './TripActionDialog';
import { TripDetails } from './TripDetails';

const ACTIONS: { action: TripAction; label: string; offered: (trip: Trip) => boolean }[] = [
  { action: 'resend', label: 'Resend labels', offered: ({ status }) => isActiveTrip(status) },
  {
    action: 'cancel',
    label: 'Cancel trip',
    offered: ({ status }) => status === 'scheduled' || status === 'labeled',
  },
  { action: 'close', label: 'Close trip', offered: ({ status }) => isActiveTrip(status) },
];

function summaryLine(trip: Trip): string {
  const facts = [
    trip.returnOf && 'Return',
    counted(trip.parcels.length, 'bag'),
    trip.serviceName,
    `Ship date ${formatDay(trip.shipDate)}`,
    isActiveTrip(trip.status) && trip.estDeliveryDate && `Due ${formatDay(trip.estDeliveryDate)}`,
  ];
  return facts.filter(Boolean).join(' · ');
}

function Money({ trip }: { trip: Trip }): ReactElement {
  if (trip.status === 'scheduled') {
    const label =
      trip.booksOn && !trip.failure ? `To be charged ${formatDay(trip.booksOn)}` : 'Agreed, not charged';
    return <AmountLine label={label} value={formatCents(trip.totalCents)} />;
  }
  if (trip.payments.length === 0) return <Text muted>Nothing was charged.</Text>;
  return (
    <>
      {trip.payments.map((entry) => (
        <AmountLine
          key={entry.id}
          label={paymentTitle(entry)}
          value={formatCents(entry.amountCents)}
          saving={entry.kind === 'refund'}
        />
      ))}
      <PaymentNote notice={trip.paymentNotice} />
    </>
  );
}

interface Props {
  record: TripRecord;
  /** The only one found, so it opens by itself. */
  alone: boolean;
  onAct: (action: TripAction) => void;
}

export function TripRecordCard({ record, alone, onAct }: Props): ReactElement {
  const online = useOnline();
  const [opened, setOpened] = useState<boolean>();
  const open = opened ?? alone;
  const { trip, reference } = record;
  const actions = ACTIONS.filter(({ offered }) => !trip.activity && offered(trip));
  const toggleLabel = open ? 'Hide details' : 'Addresses, bags and scans';
  return (
    <StaffCard
      title={subjectTitle({ subjectKind: 'trip', reference })}
      chip={tripChip(trip)}
      about={record}
      testID="admin-trip"
    >
      <Stack gap="xs">
        <Text variant="strong">{tripTowns(trip)}</Text>
        <Text variant="note">{summaryLine(trip)}</Text>
        <Money trip={trip} />
      </Stack>
      {trip.failure && (
        <Notice kind="warning" title="The traveller was told" message={trip.failure.message} />
      )}
      {actions.length > 0 && (
        <Stack row wrap gap="sm">
          {actions.map(({ action, label }) => (
            <Button
              key={action}
              kind="outlined"
              label={label}
              spokenLabel={`${label}: ${reference}`}
              disabled={!online}
              onPress={() => onAct(action)}
              style={{ flexGrow: 1, flexShrink: 1 }}
              testID={`admin-trip-${action}`}
            />
          ))}
        </Stack>
      )}
      <Stack row>
        <TextLink
          icon={open ? ChevronUp : ChevronDown}
          label={toggleLabel}
          spokenLabel={`${toggleLabel} of ${reference}`}
          color={color.text}
          onPress={() => setOpened(!open)}
          testID="admin-trip-details"
        />
      </Stack>
      {open && <TripDetails trip={trip} />}
    </StaffCard>
  );
}
