import {
  cheapestWithSpareDay,
  type DatedService,
  type Estimate,
  formatDay,
  formatDue,
  isLate,
  rankQuotes,
} from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RateRow } from '../../components/rates/RateRow';
import { tagOf } from '../../components/rates/tags';
import { TimingNote } from '../../components/rates/TimingNote';
import { UnavailableServices } from '../../components/rates/UnavailableServices';
import { outlined } from '../../kit/shapes';
import { space } from '../../kit/tokens';

interface Props {
  /** Each on its own best day. */
  services: DatedService[];
  unavailable: Estimate['unavailable'];
  deadline: string | null;
  recommended: DatedService | undefined;
  chosen: DatedService | undefined;
  onChoose: (service: DatedService) => void;
}

function daysOf(service: DatedService, deadline: string | null): string {
  const due = formatDue(service.estDeliveryDate, service.dueBy);
  if (isLate(service)) return `Arrives ${due} at the soonest`;
  return `Leaves ${deadline ? 'by ' : ''}${formatDay(service.shipDate)} · arrives ${due}`;
}

export function EstimateList(props: Props): ReactElement {
  const { services, unavailable, deadline, recommended, chosen, onChoose } = props;
  return (
    <View style={outlined}>
      <View role="radiogroup" aria-label="Service">
        {rankQuotes(services).map((ranked) => {
          const { quote: service } = ranked;
          return (
            <RateRow
              key={service.serviceCode}
              service={service}
              tag={tagOf({ ...ranked, fastest: ranked.fastest && !deadline }, { deadline, recommended })}
              note={daysOf(service, deadline)}
              muted={isLate(service)}
              chosen={service === chosen}
              onPress={isLate(service) ? undefined : () => onChoose(service)}
            >
              {service === chosen && deadline && (
                <View style={styles.timing}>
                  <TimingNote service={service} deadline={deadline} safer={cheapestWithSpareDay(services)} />
                </View>
              )}
            </RateRow>
          );
        })}
      </View>
      <UnavailableServices services={unavailable} />
    </View>
  );
}

const styles = StyleSheet.create({ timing: { paddingVertical: space.sm } });
