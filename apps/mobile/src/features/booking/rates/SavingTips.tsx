import { adviceWords, type Quote } from '@luggage/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../data/navigation';
import { Notice } from '../../../kit/Notice';

/** Equal bags get equal advice, which is said once. */
function tipsFor({ parcels }: Quote, bagNames: string[]): string[] {
  const namesByTip = new Map<string, string[]>();
  for (const [at, { advice }] of parcels.entries())
    for (const tip of advice.map(adviceWords))
      namesByTip.set(tip, [...(namesByTip.get(tip) ?? []), bagNames[at] ?? '']);
  return [...namesByTip].map(([tip, names]) => {
    if (names.length === 1) return `${names.join()}: ${tip}.`;
    return `${names.length === parcels.length ? 'Every bag' : names.join(', ')}: ${tip} on each.`;
  });
}

export function SavingTips({ quote, bagNames }: { quote: Quote; bagNames: string[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const tips = tipsFor(quote, bagNames);
  if (tips.length === 0) return null;
  return (
    <Notice
      kind="good"
      icon={Lightbulb}
      message={tips.join('\n')}
      action={{ label: 'Edit bags', onPress: () => navigation.popTo('Bags') }}
      testID="saving-tips"
    />
  );
}
