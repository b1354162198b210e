import type { ReactElement } from 'react';
import { Button } from '../kit/Button';
import { Calendar } from '../kit/Calendar';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import type { DatePickerProps } from './date-picker';

/** The native picker draws nothing in a browser, so this is our own calendar. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { title, message, onChoose, onClear, onClose, testID, ...days } = props;
  const clear = (): void => {
    onClose();
    onClear?.();
  };
  const choose = (date: string): void => {
    onClose();
    onChoose(date);
  };
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        onClear &&
        days.value && (
          <Button kind="outlined" label="Clear the date" onPress={clear} testID={`${testID}-clear`} />
        )
      }
      testID={`${testID}-sheet`}
    >
      {message && <Text muted>{message}</Text>}
      <Calendar {...days} onChange={choose} />
    </Sheet>
  );
}
