import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BAG_FIELDS, type BagDraft, type BagField, type BagProblems } from '../../../data/bag-draft';
import { bagChanged } from '../../../data/draft';
import { useAppDispatch } from '../../../data/store';
import { Field, type FieldProps } from '../../../kit/Field';
import { FieldFrame } from '../../../kit/FieldFrame';
import { Selector } from '../../../kit/Selector';
import { Stack } from '../../../kit/Stack';
import { useFieldFocus } from '../field-focus';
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
  const { refOf, focus } = useFieldFocus<BagField>();
  // Half-typed text is not yet wrong.
  const [typing, setTyping] = useState<{ field: BagField; since: FocusRequest }>();
  useEffect(() => {
    if (focusOn.field) focus(focusOn.field);
  }, [focus, focusOn]);

  const change = (changes: Partial<BagDraft>): unknown => dispatch(bagChanged({ key: bag.key, ...changes }));
  const errorOf = (field: BagField): string | undefined => {
    const midway = typing?.field === field && typing.since === focusOn;
    return !midway && (checked || bag[field] !== '') ? problems[field] : undefined;
  };

  function input(field: BagField): Omit<FieldProps, 'label'> {
    const next = BAG_FIELDS[BAG_FIELDS.indexOf(field) + 1];
    return {
      ref: refOf(field),
      value: bag[field],
      onChangeText(text): void {
        setTyping({ field, since: focusOn });
        change({ [field]: text });
      },
      onBlur: () => setTyping(undefined),
      autoComplete: 'off',
      testID: `bag-${field}`,
      ...(next
        ? {
            inputMode: 'decimal',
            selectTextOnFocus: true,
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => focus(next),
            style: styles.column,
          }
        : { returnKeyType: 'done' }),
    };
  }

  const wrongSide = SIDES.find(({ field }) => errorOf(field));
  return (
    <Stack gap="lg">
      {!bag.bagModelId && (
        <>
          <Selector
            label="Packaging"
            options={PACKAGING}
            value={bag.packaging}
            onChange={(packaging) => change({ packaging })}
            testID="bag-packaging"
          />
          {/* The three share one message, which a third of the width could not hold. */}
          <FieldFrame
            hint="Measure it packed, with wheels and handles."
            error={wrongSide && errorOf(wrongSide.field)}
            testID="bag-size"
          >
            <Stack row wrap gap="sm">
              {SIDES.map(({ field, label }) => (
                <Field key={field} {...input(field)} label={label} aria-invalid={!!errorOf(field)} />
              ))}
            </Stack>
          </FieldFrame>
        </>
      )}
      <Stack row wrap gap="sm" style={styles.top}>
        <Field {...input('weightLb')} label="Packed weight" unit="lb" error={errorOf('weightLb')} />
        <Field
          {...input('declaredValueCents')}
          label="Declared value"
          prefix="$"
          error={errorOf('declaredValueCents')}
        />
      </Stack>
      <Coverage bag={bag} onChange={(coverage) => change({ coverage })} />
      <Field {...input('nickname')} label="Nickname (optional)" error={problems.nickname} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 76 },
  top: { alignItems: 'flex-start' },
});
