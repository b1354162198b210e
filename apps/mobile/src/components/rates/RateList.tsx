import {
  cheapestWithSpareDay,
  formatDay,
  formatDelivery,
  formatDue,
  isLate,
  perParcelText,
  type QuotedTrip,
  rankQuotes,
  recommend,
  type ServicePrice,
} from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../kit/Dialog';
import { outlined } from '../../kit/shapes';
import { RateDetails } from './RateDetails';
import { RateRow } from './RateRow';
import { tagOf } from './tags';
import { UnavailableServices } from './UnavailableServices';

interface Props<Price extends ServicePrice> {
  quotes: readonly Price[];
  unavailable: QuotedTrip['unavailable'];
  deadline: string | null;
  chosenCode: string | undefined;
  /** For a late service, called only once the traveller has said that they mean it. */
  onChoose: (quote: Price) => void;
  /** In the order of each quote's parcels. */
  bagNames: string[];
  /** Offered with advice on making a bag cheaper. */
  onEditBags?: () => void;
}

/** Every speed for one ship day. The chosen one opens to its charges and advice. */
export function RateList<Price extends ServicePrice>(props: Props<Price>): ReactElement {
  const { quotes, unavailable, deadline, chosenCode, onChoose, bagNames, onEditBags } = props;
  const [late, setLate] = useState<Price>();
  const [open, setOpen] = useState(false);
  const recommended = recommend(quotes);
  const safer = cheapestWithSpareDay(quotes);

  function choose(quote: Price): void {
    if (quote.serviceCode !== chosenCode && isLate(quote)) setLate(quote);
    else onChoose(quote);
  }

  function acceptLate(quote: Price): void {
    setLate(undefined);
    onChoose(quote);
  }

  return (
    <View style={outlined}>
      <View role="radiogroup" aria-label="Service">
        {rankQuotes(quotes).map((ranked) => {
          const { quote } = ranked;
          const chosen = quote.serviceCode === chosenCode;
          return (
            <RateRow
              key={quote.serviceCode}
              service={quote}
              tag={tagOf(ranked, { deadline, recommended, safer })}
              note={`Arrives ${formatDue(quote.estDeliveryDate, quote.dueBy)}`}
              priceNote={perParcelText(quote)}
              muted={ranked.outdone || isLate(quote)}
              chosen={chosen}
              onPress={() => choose(quote)}
            >
              {chosen && (
                <RateDetails
                  {...{ quote, safer, deadline, bagNames, onEditBags, open }}
                  onToggle={() => setOpen(!open)}
                />
              )}
            </RateRow>
          );
        })}
      </View>
      <UnavailableServices services={unavailable} />
      {late && deadline && (
        <Dialog
          visible
          title="This arrives too late"
          message={`${late.serviceName} arrives ${formatDelivery(late.estDeliveryDate, late.dueBy)}, and you need your bags by ${formatDay(deadline)}.`}
          confirmLabel="Choose it anyway"
          cancelLabel="Pick another"
          destructive
          onConfirm={() => acceptLate(late)}
          onClose={() => setLate(undefined)}
          testID="late"
        />
      )}
    </View>
  );
}
