import { adviceText, type ServicePrice, sum } from '@luggage/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { Notice } from '../../kit/Notice';

/** Advice that fits several bags is said once, with what it saves on them all. */
function tipsFor({ parcels }: ServicePrice, bagNames: string[]): string[] {
  const tips = parcels.flatMap(({ advice }, at) =>
    advice.map((tip) => ({
      ...tip,
      // The fee for an unboxed case has a name that says no more than the advice does.
      ...(tip.change.packaging && { action: 'shipping in a cardboard box', avoids: null }),
      bag: bagNames[at],
    })),
  );
  return tips.flatMap((tip) => {
    const alike = tips.filter(({ action, avoids }) => action === tip.action && avoids === tip.avoids);
    if (alike[0] !== tip) return [];
    const words = adviceText({ ...tip, savingCents: sum(alike.map(({ savingCents }) => savingCents)) });
    if (alike.length === 1) return `${tip.bag}: ${words}.`;
    return `${alike.length === parcels.length ? 'Every bag' : alike.map(({ bag }) => bag).join(', ')}: ${words} in all.`;
  });
}

interface Props {
  quote: ServicePrice;
  bagNames: string[];
  onEditBags?: () => void;
}

export function SavingTips({ quote, bagNames, onEditBags }: Props): ReactElement | null {
  const tips = tipsFor(quote, bagNames);
  if (tips.length === 0) return null;
  return (
    <Notice
      kind="good"
      icon={Lightbulb}
      message={tips.join('\n')}
      action={onEditBags && { label: 'Edit bags', onPress: onEditBags }}
      testID="saving-tips"
    />
  );
}
