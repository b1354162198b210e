import { type ReactElement, useEffect, useState } from 'react';
import { usePrintedText } from '../data/printed-text';
import { Notice } from '../kit/Notice';

const PAUSE_MS = 300;
/** Every label can print these, so the server is not asked. */
const SURE_TO_PRINT = /^[\x20-\x7e\xa0-\xff‘’“”–—]*$/;

interface Props {
  text: string;
  /** Puts the printed spelling in the field, for the traveller to correct. */
  onSpell: (printed: string) => void;
  testID: string;
}

/** Under a field whose text goes on labels: shows how it will print, where that is not as it was typed. */
export function PrintedAs({ text, onSpell, testID }: Props): ReactElement | null {
  const wanted = SURE_TO_PRINT.test(text) ? null : text;
  const [asked, setAsked] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(wanted), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  const printed = usePrintedText(asked ? { body: { text: asked } } : null).data?.printed;
  if (!wanted || !asked || !printed) return null;
  return (
    <Notice
      kind="warning"
      message={`Labels will print this as “${printed}”.`}
      action={{ label: 'Spell it myself', onPress: () => onSpell(printed) }}
      testID={testID}
    />
  );
}
