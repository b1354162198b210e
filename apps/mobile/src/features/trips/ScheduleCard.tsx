import { formatCents, formatDay, type Trip } from '@luggage/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useUser } from '../../data/auth';
import { usePaymentMethods } from '../../data/payment-methods';
import { awaitsDecision } from '../../data/trip-state';
import { Card } from '../../kit/Card';
import { Fact } from '../../kit/Fact';
import { Text } from '../../kit/Text';

/** What a scheduled trip will do by itself, and when. */
export function ScheduleCard({ trip, other }: { trip: Trip; other: Trip | undefined }): ReactElement | null {
  const email = useUser()?.email;
  const methods = usePaymentMethods(trip.booksOn ? {} : null).data?.items;
  if (!trip.booksOn || awaitsDecision(trip)) return null;
  const method = methods?.find(({ ref }) => ref === trip.paymentMethodRef);
  const day = formatDay(trip.booksOn);
  return (
    <Card testID="schedule-card">
      <Text variant="overline">What happens next</Text>
      <Fact
        icon={CreditCard}
        title={`${formatCents(trip.totalCents)} is charged on ${day}`}
        notes={[
          method?.name,
          'If the price has risen by then, we ask you first.',
          !!trip.returnOf && other && awaitsDecision(other) && 'It waits until your outbound trip is booked.',
        ]}
      />
      <Fact icon={Mail} title={`Labels come on ${day}`} notes={[`Here, and by e-mail to ${email}`]} />
    </Card>
  );
}
