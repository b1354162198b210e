import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useAppNavigation, type WizardStep } from '../../../data/navigation';
import { Fact, type FactProps } from '../../../kit/Fact';
import { RoundButton } from '../../../kit/RoundButton';
import { STEP_TITLES } from '../../../components/step-titles';

/** A fact with a way back to the step where it is changed. */
export function EditableFact({ step, ...fact }: FactProps & { step: WizardStep }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Fact
      {...fact}
      right={
        <RoundButton
          bare
          icon={Pencil}
          label={`Edit ${STEP_TITLES[step]}`}
          onPress={() => navigation.popTo(step)}
          testID={`edit-${step}`}
        />
      }
    />
  );
}
