import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { BagDraft, BagField, BagProblems } from '../../../data/bag-draft';
import { bagChanged } from '../../../data/draft';
import { useAppDispatch } from '../../../data/store';
import { FieldFrame } from '../../../kit/FieldFrame';
import { Selector } from '../../../kit/Selector';
import { Stack } from '../../../kit/Stack';
import { useFieldFocus } from '../field-focus';
import { BagInput } from './BagInput';
import { Coverage } from './Coverage';

const SIDES = [
  { field: 'lengthIn', label: 'Length (in)' },
  { field: 'widthIn', label: 'Width (in)' },
  { field: 'heightIn', label: 'Height (in)' },
] as const;

const PACKAGING = [
  { value: 'box', label: 'Cardboard box' },
  { value: 'case', label: 'Bag or case' },
] as const;

/** A new object asks again. */
export interface FocusRequest {
  field: BagField | undefined;
}

interface Props {
  bag: BagDraft;
  problems: BagProblems;
  /** Shows the problems of empty fields too. */
  checked: boolean;
  focusOn: FocusRequest;
}

export function BagFields({ bag, problems, checked, focusOn }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const fields = useFieldFocus<BagField>();
  // Half-typed text is not yet wrong.
  const [typing, setTyping] = useState<{ field: BagField; since: FocusRequest }>();
  useEffect(() => {
    if (focusOn.field) fields.focus(focusOn.field);
  }, [fields, focusOn]);

  const { key } = bag;
  const change = (changes: Partial<BagDraft>): unknown => dispatch(bagChanged({ key, ...changes }));
  const errorOf = (field: BagField): string | undefined => {
    const midway = typing?.field === field && typing.since === focusOn;
    return !midway && (checked || bag[field] !== '') ? problems[field] : undefined;
  };
  const shared = {
    fields,
    onType(field: BagField, text: string): void {
      setTyping({ field, since: focusOn });
      change({ [field]: text });
    },
    onBlur: () => setTyping(undefined),
  };

  const packagingSelector = (
    <Selector
      label="Packaging"
      options={PACKAGING}
      value={bag.packaging}
      onChange={(packaging) => change({ packaging })}
      testID="bag-packaging"
    />
  );
  const wrongSide = SIDES.find(({ field }) => errorOf(field));
  return (
    <Stack gap="lg">
      {!bag.bagModelId && (
        <>
          {packagingSelector}
          {/* The three share one message, which a third of the width could not hold. */}
          <FieldFrame
            hint="Measure it packed, with wheels and handles."
            error={wrongSide && errorOf(wrongSide.field)}
            testID="bag-size"
          >
            <Stack row wrap gap="sm">
              {SIDES.map(({ field, label }) => (
                <BagInput
                  key={field}
                  {...shared}
                  field={field}
                  value={bag[field]}
                  label={label}
                  aria-invalid={!!errorOf(field)}
                />
              ))}
            </Stack>
          </FieldFrame>
        </>
      )}
      <Stack row wrap gap="sm" style={styles.top}>
        <BagInput
          {...shared}
          field="weightLb"
          value={bag.weightLb}
          label="Packed weight"
          unit="lb"
          error={errorOf('weightLb')}
        />
        <BagInput
          {...shared}
          field="declaredValueCents"
          value={bag.declaredValueCents}
          label="Declared value"
          prefix="$"
          error={errorOf('declaredValueCents')}
        />
      </Stack>
      <Coverage bag={bag} onChange={(coverage) => change({ coverage })} />
      <BagInput
        {...shared}
        field="nickname"
        value={bag.nickname}
        label="Nickname (optional)"
        error={problems.nickname}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
});
