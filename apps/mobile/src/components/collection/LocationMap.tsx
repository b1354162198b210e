import {
  type DropoffLocation,
  formatMiles,
  formatOpening,
  formatTown,
  type RankedLocation,
} from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StreetMap } from '../../device/StreetMap';
import { outlined } from '../../kit/shapes';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';
import { MapPin } from './MapPin';
import { DistanceMap } from './DistanceMap';
import type { SearchArea } from './search-area';

interface Props {
  area: SearchArea;
  date: string;
  locations: RankedLocation[];
  chosen: DropoffLocation | null;
  onChoose: (location: DropoffLocation) => void;
}

export function LocationMap({ area, date, locations, chosen, onChoose }: Props): ReactElement {
  const pins = locations.map((ranked) => {
    const { location } = ranked;
    const isChosen = location.id === chosen?.id;
    const view = <MapPin ranked={ranked} chosen={isChosen} onPress={() => onChoose(location)} />;
    return { id: location.id, position: location, chosen: isChosen, view };
  });
  const miles = locations.find(({ location }) => location.id === chosen?.id)?.miles;
  const waiting = (
    <Text variant="note" centred>
      The map isn’t ready. You can choose from the list.
    </Text>
  );
  return (
    <View style={styles.card}>
      <View role="radiogroup" aria-label="Map of locations" style={styles.map}>
        <StreetMap
          pins={pins}
          fallback={area.origin ? <DistanceMap origin={area.origin} pins={pins} /> : waiting}
        />
      </View>
      <Stack gap="none" aria-live="polite" testID="map-caption" style={styles.caption}>
        <Text variant="strong">{chosen ? chosen.name : 'Tap a pin to choose'}</Text>
        <Text variant="small">
          {chosen && `${chosen.addressLine}, ${formatTown(chosen)} · `}
          {miles == null ? `Showing locations near ${area.name}` : `${formatMiles(miles)} from ${area.name}`}
        </Text>
        {chosen && <Text variant="small">{formatOpening(chosen, date)}</Text>}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...outlined, overflow: 'hidden' },
  map: { height: 300, justifyContent: 'center', backgroundColor: color.fill },
  caption: { padding: space.md, borderTopWidth: 1, borderColor: color.outline },
});
