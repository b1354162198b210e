import type { ReactElement, ReactNode } from 'react';
import { WIZARD_STEPS, type WizardStep } from '../../data/navigation';
import { useAppSelector } from '../../data/store';
import { Button } from '../../kit/Button';
import { ErrorText } from '../../kit/ErrorText';
import { Notice } from '../../kit/Notice';
import { ProgressLine } from '../../kit/ProgressLine';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { Screen } from '../../parts/Screen';
import { STEP_TITLES } from './steps';

interface Props {
  step: WizardStep;
  question: string;
  /** A sentence under the question. */
  note?: string;
  /** Checks the step, then calls the function that `useNextStep` gave. */
  onContinue: () => void;
  continueLabel?: string;
  /** What is missing, shown above the button. */
  problem?: string;
  disabled?: boolean;
  busy?: boolean;
  children: ReactNode;
}

/** The frame of a step. Its test id is `step-<step>`, and its button's is `continue-<step>`. */
export function WizardFrame(props: Props): ReactElement {
  const { step, question, note, onContinue, continueLabel = 'Continue', problem, children } = props;
  const setback = useAppSelector((state) => state.draft.setback);
  const position = WIZARD_STEPS.indexOf(step) + 1;
  const progress = `Step ${position} of ${WIZARD_STEPS.length}`;
  return (
    <Screen
      title={STEP_TITLES[step]}
      subtitle={progress}
      closes={position === 1}
      testID={`step-${step}`}
      top={<ProgressLine label={progress} done={position} of={WIZARD_STEPS.length} />}
      footer={
        <>
          <ErrorText message={problem} testID="step-problem" />
          <Button
            label={continueLabel}
            onPress={onContinue}
            disabled={props.disabled}
            busy={props.busy}
            testID={`continue-${step}`}
          />
        </>
      }
    >
      <Stack gap="xs">
        <Text variant="section">{question}</Text>
        {note && <Text muted>{note}</Text>}
      </Stack>
      {setback?.step === step && <Notice kind="warning" message={setback.message} testID="setback" />}
      {children}
    </Screen>
  );
}
