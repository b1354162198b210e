import type { ReactElement } from 'react';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import { TextLink } from '../../kit/TextLink';
import { space, tones } from '../../kit/tokens';

interface Props {
  /** Of the From address. */
  town: string;
  onChangeFrom: (() => void) | undefined;
  onReturn: () => void;
}

export function TooFarNotice({ town, onChangeFrom, onReturn }: Props): ReactElement {
  const { text } = tones.waiting;
  return (
    <Notice
      kind="warning"
      title={`Too far from ${town}`}
      message="The price and dates are for bags that start there. To drop them off here, change the From address."
      testID="too-far"
    >
      <Stack row wrap gap="none" style={{ columnGap: space.xl, marginBottom: -space.sm }}>
        {onChangeFrom && (
          <TextLink label="Change From" color={text} onPress={onChangeFrom} testID="change-from" />
        )}
        <TextLink label={`Search near ${town}`} color={text} onPress={onReturn} testID="search-near-from" />
      </Stack>
    </Notice>
  );
}
