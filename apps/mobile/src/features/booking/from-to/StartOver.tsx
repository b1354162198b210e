import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { draftCleared } from '../../../data/draft';
import { useAppDispatch, useAppSelector } from '../../../data/store';
import { Dialog } from '../../../kit/Dialog';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { TextLink } from '../../../kit/TextLink';
import { space } from '../../../kit/tokens';

/** Offered once there are bags, so that choosing an address does not move the page. */
export function StartOver(): ReactElement | null {
  const dispatch = useAppDispatch();
  const begun = useAppSelector(({ draft }) => draft.bags.length > 0);
  const scheduled = useAppSelector(({ draft }) => draft.scheduledTripId !== null);
  const [asking, setAsking] = useState(false);
  if (!begun) return null;
  return (
    <Stack row spread wrap gap="none" style={{ marginVertical: -space.sm }}>
      <Text variant="note">
        {scheduled ? 'You are changing a scheduled trip.' : 'Your unfinished trip is saved.'}
      </Text>
      <TextLink icon={RotateCcw} label="Start over" onPress={() => setAsking(true)} testID="start-over" />
      <Dialog
        visible={asking}
        title="Start over?"
        message={
          scheduled
            ? 'This begins a new trip. Your scheduled trip stays as it was.'
            : 'This clears the bags, dates and choices of this trip. Your saved addresses stay.'
        }
        confirmLabel="Start over"
        cancelLabel="Keep this trip"
        destructive
        onConfirm={() => {
          setAsking(false);
          dispatch(draftCleared());
        }}
        onClose={() => setAsking(false)}
        testID="start-over-dialog"
      />
    </Stack>
  );
}
