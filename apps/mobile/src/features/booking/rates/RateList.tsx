import { formatDay, isLate, type Quote, type QuotedTrip, rankQuotes } from '@luggage/core';
import type { ReactElement } from 'react';
import { bagDraftName } from '../../../data/bag-draft';
import { useAppSelector } from '../../../data/store';
import { Card } from '../../../kit/Card';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { RateCard } from './RateCard';

interface Props {
  answer: QuotedTrip;
  chosen: Quote | undefined;
  onChoose: (quote: Quote) => void;
}

export function RateList({ answer, chosen, onChoose }: Props): ReactElement {
  const needBy = useAppSelector((state) => state.draft.needBy);
  const bagNames = useAppSelector((state) => state.draft.bags).map((bag, at) => bagDraftName(bag, at + 1));
  const all = rankQuotes(answer.quotes);
  const inTime = all.filter(({ quote }) => !isLate(quote));
  const groups = [
    { title: null, items: inTime.filter(({ outdone }) => !outdone) },
    { title: 'Costs more, arrives no sooner', items: inTime.filter(({ outdone }) => outdone) },
    {
      title: needBy && `Arrives after ${formatDay(needBy)}`,
      items: all.filter(({ quote }) => isLate(quote)),
    },
  ];
  return (
    <>
      <Stack gap="xl" role="radiogroup" aria-label="Service">
        {groups
          .filter(({ items }) => items.length > 0)
          .map(({ title, items }) => (
            <Stack key={title ?? ''}>
              {title && <Text variant="overline">{title}</Text>}
              {items.map((ranked) => (
                <RateCard
                  key={ranked.quote.serviceCode}
                  ranked={ranked}
                  chosen={ranked.quote === chosen}
                  recommended={ranked.quote.id === answer.recommendedQuoteId}
                  {...{ needBy, bagNames, onChoose }}
                />
              ))}
            </Stack>
          ))}
      </Stack>
      {answer.unavailable.length > 0 && (
        <Card testID="unavailable">
          <Text variant="overline">Not available for this trip</Text>
          {answer.unavailable.map(({ serviceCode, serviceName, reason }) => (
            <Stack key={serviceCode} gap="none">
              <Text variant="strong">{serviceName}</Text>
              <Text variant="note">{reason}</Text>
            </Stack>
          ))}
        </Card>
      )}
    </>
  );
}
