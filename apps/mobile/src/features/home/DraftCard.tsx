import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { draftTitle } from '../../components/draft-title';
import { STEP_TITLES } from '../../components/step-titles';
import { useAddresses } from '../../data/addresses';
import { type Draft, isBegun } from '../../data/draft';
import { useAppNavigation, WIZARD_STEPS, wizardAt } from '../../data/navigation';
import { selectPaying } from '../../data/rates';
import { useAppSelector } from '../../data/store';
import { IconWell } from '../../kit/IconWell';
import { cardStyle } from '../../kit/shapes';
import { Stack } from '../../kit/Stack';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { color } from '../../kit/tokens';

/** Leads back into an unfinished trip. An open payment has its own notice. */
export function DraftCard(): ReactElement | null {
  // Home stays mounted under the wizard, where every keystroke changes the draft.
  const focused = useIsFocused();
  const draft = useAppSelector((state) =>
    focused && isBegun(state.draft) && !selectPaying(state) ? state.draft : null,
  );
  return draft && <UnfinishedTrip draft={draft} />;
}

function UnfinishedTrip({ draft }: { draft: Draft }): ReactElement {
  const navigation = useAppNavigation();
  const addresses = useAddresses();
  const { step } = draft;
  return (
    <Tappable
      onPress={() => navigation.navigate('Booking', wizardAt(step))}
      testID="continue-draft"
      style={cardStyle}
    >
      <Stack row>
        <IconWell icon={PencilLine} fill={color.redTint} tint={color.red} />
        <Stack grow gap="none">
          <Text variant="heading">Continue your trip</Text>
          <Text variant="note">{draftTitle(draft, addresses.data)}</Text>
          <Text variant="note">
            {`Step ${WIZARD_STEPS.indexOf(step) + 1} of ${WIZARD_STEPS.length}: ${STEP_TITLES[step]}`}
          </Text>
        </Stack>
        <ChevronRight size={18} color={color.faint} />
      </Stack>
    </Tappable>
  );
}
