import { counted } from '@luggage/core';
import { type ReactElement, useRef, useState } from 'react';
import { BagListEditor, type BagListHandle } from '../../../components/bags/BagListEditor';
import type { BagDraft } from '../../../data/bag-draft';
import { draftChanged } from '../../../data/draft';
import { store, useAppSelector } from '../../../data/store';
import { useNextStep } from '../steps';
import { WizardFrame } from '../WizardFrame';

function changeBags(update: (bags: BagDraft[]) => BagDraft[]): void {
  store.dispatch(draftChanged({ bags: update(store.getState().draft.bags) }));
}

export function BagsStep(): ReactElement {
  const next = useNextStep('Bags');
  const bags = useAppSelector((state) => state.draft.bags);
  const editor = useRef<BagListHandle>(null);
  const [tried, setTried] = useState(false);

  function onContinue(): void {
    if (editor.current?.check()) next();
    else setTried(true);
  }

  return (
    <WizardFrame
      step="Bags"
      question="What are you shipping?"
      note="Each bag gets its own label and tracking number."
      continueLabel={bags.length > 0 ? `Continue with ${counted(bags.length, 'bag')}` : undefined}
      problem={tried && bags.length === 0 ? 'Add at least one bag' : undefined}
      onContinue={onContinue}
    >
      <BagListEditor ref={editor} bags={bags} onChange={changeBags} />
    </WizardFrame>
  );
}
