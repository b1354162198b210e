import { counted } from '@luggage/core';
import { type ReactElement, useRef, useState } from 'react';
import { BagListEditor, type BagListHandle } from '../../../components/bags/BagListEditor';
import type { BagDraft } from '../../../data/bag-draft';
import { draftChanged, legChanged, returnBagsDiffer } from '../../../data/draft';
import type { Leg } from '../../../data/draft-schema';
import { hasValidBags, legOf, legsOf, selectShownLeg } from '../../../data/legs';
import { store, useAppDispatch, useAppSelector } from '../../../data/store';
import { SwitchRow } from '../../../kit/SwitchRow';
import { LegTabs } from '../LegTabs';
import { useNextStep } from '../steps';
import { WizardFrame } from '../WizardFrame';

function changeBags(leg: Leg, update: (bags: BagDraft[]) => BagDraft[]): void {
  store.dispatch(legChanged({ leg, bags: update(legOf(store.getState().draft, leg).bags) }));
}

export function BagsStep(): ReactElement {
  const dispatch = useAppDispatch();
  const next = useNextStep('Bags');
  const roundTrip = useAppSelector(({ draft }) => draft.returnLeg !== null);
  const outboundBags = useAppSelector(({ draft }) => draft.bags);
  const returnBags = useAppSelector(({ draft }) => draft.returnLeg?.bags);
  const leg = useAppSelector((state) => (returnBags ? selectShownLeg(state) : 'outbound'));
  const bags = (leg === 'return' && returnBags) || outboundBags;
  const editor = useRef<BagListHandle>(null);
  const [tried, setTried] = useState(false);

  function onContinue(): void {
    setTried(true);
    if (!editor.current?.check()) return;
    const { draft } = store.getState();
    const faulty = legsOf(draft).find((other) => !hasValidBags(legOf(draft, other)));
    if (faulty) dispatch(draftChanged({ shownLeg: faulty }));
    else next();
  }

  return (
    <WizardFrame
      step="Bags"
      question="What are you shipping?"
      note="Each bag gets its own label and tracking number."
      continueLabel={
        bags.length > 0 && !returnBags ? `Continue with ${counted(bags.length, 'bag')}` : undefined
      }
      problem={tried && bags.length === 0 ? 'Add at least one bag' : undefined}
      onContinue={onContinue}
    >
      {returnBags && (
        <LegTabs
          summaries={{
            outbound: counted(outboundBags.length, 'bag'),
            return: counted(returnBags.length, 'bag'),
          }}
          testID="bags-leg"
        />
      )}
      <BagListEditor key={leg} ref={editor} bags={bags} onChange={(update) => changeBags(leg, update)} />
      {roundTrip && (outboundBags.length > 0 || returnBags) && (
        <SwitchRow
          label="Different bags coming back"
          note="Add, remove or reweigh bags for the way home."
          value={!!returnBags}
          onChange={(differ) => dispatch(returnBagsDiffer(differ))}
          testID="return-bags-differ"
        />
      )}
    </WizardFrame>
  );
}
