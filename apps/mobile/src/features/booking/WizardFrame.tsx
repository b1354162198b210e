import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation, WIZARD_STEPS, type WizardStep } from '../../data/navigation';
import { selectPaying } from '../../data/rates';
import { useAppSelector } from '../../data/store';
import { Button } from '../../kit/Button';
import { ErrorText } from '../../kit/ErrorText';
import { Notice } from '../../kit/Notice';
import { ProgressLine } from '../../kit/ProgressLine';
import { RoundButton } from '../../kit/RoundButton';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color, corner, space } from '../../kit/tokens';
import { Screen } from '../../components/Screen';
import { ScrollIntoView } from './ScrollIntoView';
import { STEP_TITLES } from '../../components/step-titles';
import { useStepGuard } from './steps';

interface ContinueProps {
  /** Checks the step, then calls the function that `useNextStep` gave. */
  onContinue: () => void;
  continueLabel?: string;
  disabled?: boolean;
  busy?: boolean;
}

interface FrameProps {
  step: WizardStep;
  question: string;
  /** A sentence under the question. */
  note?: string;
  /** What is missing, shown above the button. */
  problem?: string;
  /** Above the question. */
  notice?: ReactNode;
  /** Pinned above the button. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A step may bring a `button` of its own in place of Continue. */
type Props = FrameProps & (ContinueProps | { button: ReactElement });

/** The frame of a step. Its test id is `step-<step>`, and its button's is `continue-<step>`. */
export function WizardFrame(props: Props): ReactElement {
  const { step, question, note, problem, notice, summary, children } = props;
  const navigation = useAppNavigation();
  const sentBack = useAppSelector((state) => state.draft.sentBack);
  const paying = useAppSelector(selectPaying);
  useStepGuard(step);
  const position = WIZARD_STEPS.indexOf(step) + 1;
  const progress = `Step ${position} of ${WIZARD_STEPS.length}`;
  return (
    <Screen
      title={STEP_TITLES[step]}
      closes={position === 1}
      {...(paying && { onBack: undefined })}
      right={
        position > 1 && (
          <RoundButton
            bare
            icon={X}
            label={paying ? 'Close' : 'Close and finish later'}
            onPress={() => navigation.getParent()?.goBack()}
            testID={`close-${step}`}
          />
        )
      }
      testID={`step-${step}`}
      top={
        <Stack row>
          <Stack grow>
            <ProgressLine label={progress} done={position} of={WIZARD_STEPS.length} />
          </Stack>
          <View aria-hidden style={styles.chip}>
            <Text variant="chip" muted maxFontSizeMultiplier={1.4}>
              {progress}
            </Text>
          </View>
        </Stack>
      }
      footer={
        <>
          {summary}
          <ErrorText message={problem} testID="step-problem" />
          {'button' in props ? (
            props.button
          ) : (
            <Button
              label={props.continueLabel ?? 'Continue'}
              onPress={props.onContinue}
              disabled={props.disabled}
              busy={props.busy}
              testID={`continue-${step}`}
            />
          )}
        </>
      }
    >
      {sentBack?.step === step && (
        <ScrollIntoView>
          <Notice kind="warning" message={sentBack.message} testID="sent-back" />
        </ScrollIntoView>
      )}
      {notice}
      <Stack gap="xs">
        <Text variant="section">{question}</Text>
        {note && <Text muted>{note}</Text>}
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    backgroundColor: color.fill,
  },
});
