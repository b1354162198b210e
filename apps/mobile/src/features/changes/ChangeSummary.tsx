import { type ChangePreview, formatCents, formatDay, formatDelivery, type Trip } from '@luggage/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { SignedLine } from '../../components/SignedLine';
import { canChange } from '../../data/trip-state';
import { AmountLine } from '../../kit/AmountLine';
import { Card } from '../../kit/Card';
import { Fact } from '../../kit/Fact';
import { Text } from '../../kit/Text';
import { tones } from '../../kit/tokens';
import { labelSentences, lateText } from './change-text';

interface Props {
  trip: Trip;
  preview: ChangePreview;
  deadline: string | null;
  /** Whether a pickup or drop-off lies ahead, without which there is no day of arrival. */
  willShip: boolean;
  /** For a scheduled trip, the day on which it will now be charged. */
  booksOn: string | null;
}

function Arrival({ trip, preview, deadline, willShip }: Props): ReactElement {
  if (!willShip)
    return (
      <Fact
        icon={CalendarCheck}
        title="No delivery day yet"
        notes={['Choose a new day for the pickup or drop-off.']}
      />
    );
  const arrival = formatDelivery(preview.estDeliveryDate, preview.dueBy);
  const before = trip.estDeliveryDate && formatDelivery(trip.estDeliveryDate, trip.dueBy);
  const late = lateText(preview.estDeliveryDate, deadline);
  return (
    <Fact
      icon={CalendarCheck}
      title={`Arrives ${arrival}`}
      notes={[before && (before === arrival ? 'The same as before' : `Was ${before}`)]}
      testID="change-arrival"
    >
      {deadline && (
        <Text variant="note" color={late ? tones.trouble.text : undefined}>
          {late ?? `In time for ${formatDay(deadline)}`}
        </Text>
      )}
    </Fact>
  );
}

function Difference({
  preview: { lines, differenceCents: cents, totalCents },
  booksOn,
}: Props): ReactElement {
  const total = formatCents(totalCents);
  return (
    <Card testID="change-price">
      {booksOn && <SignedLine label="Agreed so far" cents={totalCents - cents} testID="change-line" />}
      {lines.map((line) => (
        <SignedLine key={line.label} {...line} testID="change-line" />
      ))}
      <AmountLine label="Change fee" value="None" />
      {booksOn ? (
        <AmountLine total label="New total" value={total} testID="change-total" />
      ) : (
        <AmountLine
          total
          saving={cents < 0}
          label={cents < 0 ? 'Refund' : 'To pay'}
          value={formatCents(Math.abs(cents))}
          testID="change-total"
        />
      )}
      <Text variant="note">
        {booksOn ? `Nothing is charged until ${formatDay(booksOn)}.` : `The trip then costs ${total} in all.`}
      </Text>
    </Card>
  );
}

/** All that one tap agrees to. */
export function ChangeSummary(props: Props): ReactElement {
  const { trip, preview, booksOn } = props;
  const labels = labelSentences(trip, preview.labels);
  return (
    <>
      <Card testID="change-summary">
        <Fact icon={Pencil} title="What changes" notes={preview.changes} testID="change-list" />
        {canChange(trip) && <Arrival {...props} />}
        {!booksOn && (
          <Fact
            icon={Printer}
            title="Labels"
            notes={labels.length > 0 ? labels : ['Keep the ones that you have.']}
            testID="change-labels"
          />
        )}
      </Card>
      <Difference {...props} />
    </>
  );
}
