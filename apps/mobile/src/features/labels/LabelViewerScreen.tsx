import { bagName, type LabelPaper } from '@luggage/core';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { labeledParcels, labelPdf } from '../../data/label-files';
import { useAppNavigation, useParams } from '../../data/navigation';
import { useTrip } from '../../data/trips';
import { NothingHere } from '../../kit/NothingHere';
import { SelectField } from '../../kit/SelectField';
import { Selector } from '../../kit/Selector';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { CarrierNote } from '../../components/CarrierNote';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { LabelPages } from './LabelPages';
import { PrintActions } from './PrintActions';

const ALL = 'all';

const PAPERS = [
  { value: 'letter', label: 'US Letter' },
  { value: '4x6', label: '4 × 6 in' },
] as const;

const PAPER_ADVICE: Record<LabelPaper, string> = {
  letter: 'A page a bag, with a slip to go inside. Print single-sided, at actual size.',
  '4x6': 'The label alone, for a label printer. Print at actual size.',
};

const VOIDED = { title: 'Label voided', message: 'It no longer works. Destroy any copies that you printed.' };
const UNBOOKED = { title: 'No labels yet', message: 'Labels are made when the trip is paid for.' };

export function LabelViewerScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { tripId, parcelId } = useParams('LabelViewer');
  const query = useTrip(tripId);
  const [paper, setPaper] = useState<LabelPaper>('letter');
  const trip = query.data;
  const live = trip ? labeledParcels(trip) : [];
  const chosen = trip?.parcels.find(({ id }) => id === parcelId);
  const shown = live.filter((parcel) => !chosen || parcel === chosen);
  const pdf = trip && shown.length > 0 && labelPdf(trip, paper, shown.length === 1 ? shown[0] : undefined);
  const bags = live.map((parcel) => ({ value: parcel.id, label: bagName(parcel, parcel.position) }));
  return (
    <Screen
      title={shown.length > 1 ? 'Labels' : 'Label'}
      subtitle={trip?.reference ? `Reference ${trip.reference}` : undefined}
      testID="label-screen"
      footer={pdf && <PrintActions file={pdf} count={shown.length} />}
    >
      <Loaded query={query} what="the labels">
        {(loaded) =>
          pdf ? (
            <>
              {live.length > 1 && (
                <SelectField
                  label="Labels for"
                  options={[{ value: ALL, label: `All ${live.length} bags` }, ...bags]}
                  value={chosen?.id ?? ALL}
                  onChange={(id) => navigation.setParams({ parcelId: id === ALL ? undefined : id })}
                  testID="label-choice"
                />
              )}
              <Stack gap="sm">
                <Selector label="Paper" options={PAPERS} value={paper} onChange={setPaper} testID="paper" />
                <Text variant="note">{PAPER_ADVICE[paper]}</Text>
              </Stack>
              <LabelPages trip={loaded} parcels={shown} pdf={pdf} />
              <CarrierNote about="labels" notice={loaded.carrierNotice} />
            </>
          ) : (
            <NothingHere
              icon={FileX}
              {...(loaded.parcels[0]?.status ? VOIDED : UNBOOKED)}
              testID="no-label"
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
