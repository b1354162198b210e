import { conversionNote, type Product, readMeasure } from '@luggage/core';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type BagDraft, type BagField, type BagValues, isOversize, readBag } from '../../data/bag-draft';
import { FieldFrame } from '../../kit/FieldFrame';
import { Notice } from '../../kit/Notice';
import { Selector } from '../../kit/Selector';
import { Stack } from '../../kit/Stack';
import { useFieldFocus } from '../field-focus';
import { PrintedAs } from '../PrintedAs';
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
  model: Product | undefined;
  /** Shows the problems of empty fields too. */
  checked: boolean;
  focusOn: FocusRequest;
  onEdit: (key: string, changes: Partial<BagValues>) => void;
}

/** Below its empty weight, a bag was probably weighed in kilograms or not at all. */
function weightQuestion(typed: string, model: Product | undefined): string | undefined {
  const weight = readMeasure(typed, 'lb');
  if (!model || !weight.ok || weight.value >= model.emptyWeightLb) return undefined;
  return `${model.name} weighs ${model.emptyWeightLb} lb empty. Is ${weight.value} lb right for the bag and all that is in it?`;
}

export function BagFields({ bag, model, checked, focusOn, onEdit }: Props): ReactElement {
  const { problems } = readBag(bag);
  const fields = useFieldFocus<BagField>();
  // Half-typed text is not yet wrong.
  const [typing, setTyping] = useState<{ field: BagField; since: FocusRequest }>();
  useEffect(() => {
    if (focusOn.field) fields.focus(focusOn.field);
  }, [fields, focusOn]);

  const { key } = bag;
  const change = (changes: Partial<BagValues>): void => onEdit(key, changes);
  const midway = (field: BagField): boolean => typing?.field === field && typing.since === focusOn;
  const errorOf = (field: BagField): string | undefined =>
    !midway(field) && (checked || bag[field] !== '') ? problems[field] : undefined;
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
  const sizeError = wrongSide && errorOf(wrongSide.field);
  const oversize = !!sizeError && isOversize(bag);
  const converted = SIDES.flatMap(({ field }) => conversionNote(bag[field], 'in') ?? []).join(' · ');
  const question = !midway('weightLb') && !problems.weightLb && weightQuestion(bag.weightLb, model);
  return (
    <Stack gap="lg">
      {!bag.bagModelId && (
        <>
          {packagingSelector}
          {/* The three share one message, which a third of the width could not hold. */}
          <FieldFrame
            hint={converted || 'Measure it packed, with wheels and handles.'}
            error={sizeError}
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
                  aria-invalid={oversize || !!errorOf(field)}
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
          unit={/[a-z]/i.test(bag.weightLb) ? undefined : 'lb'}
          hint={conversionNote(bag.weightLb, 'lb')}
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
      {question && <Notice kind="warning" message={question} testID="bag-weight-question" />}
      <Coverage bag={bag} onChange={(coverage) => change({ coverage })} />
      <BagInput
        {...shared}
        field="nickname"
        value={bag.nickname}
        label="Nickname (optional)"
        error={problems.nickname}
      />
      <PrintedAs
        text={bag.nickname}
        onSpell={(nickname) => {
          change({ nickname });
          fields.focus('nickname');
        }}
        testID="bag-nickname-printed"
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
});
