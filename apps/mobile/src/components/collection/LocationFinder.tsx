import {
  type DropoffLocation,
  type DropoffNeeds,
  formatTown,
  isOutsideArea,
  type PostalAddress,
  rankLocations,
} from '@luggage/core';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocations } from '../../data/collection';
import { Button } from '../../kit/Button';
import { ErrorText } from '../../kit/ErrorText';
import { FieldFrame, type FrameProps } from '../../kit/FieldFrame';
import { NothingHere } from '../../kit/NothingHere';
import { Stack } from '../../kit/Stack';
import { size } from '../../kit/tokens';
import { CarrierNote } from '../CarrierNote';
import { Loaded } from '../Loaded';
import { AreaSearchBar } from './AreaSearchBar';
import { LocationList } from './LocationList';
import { LocationMap } from './LocationMap';
import { useAreaSearch } from './search-area';
import { TooFarNotice } from './TooFarNotice';

interface Props extends Pick<FrameProps, 'error' | 'ref'> {
  from: PostalAddress;
  needs: DropoffNeeds;
  chosen: DropoffLocation | null;
  /** Only ever given a location that will do. */
  onChoose: (location: DropoffLocation) => void;
  /** Offered when the search has strayed too far from `from`. */
  onChangeFrom?: () => void;
}

/** The search, the list and the map, all showing one choice. The map is beside the list, or on a phone behind it. */
export function LocationFinder(props: Props): ReactElement {
  const { from, needs, chosen, onChoose, onChangeFrom, error, ref } = props;
  const wide = useWindowDimensions().width >= size.content;
  const [mapShown, setMapShown] = useState(false);
  const homeZip = from.zip.slice(0, 5);
  const search = useAreaSearch(homeZip);
  const { area } = search;
  const found = useLocations({ query: { zip: area.zip } });
  const reach = useLocations({ query: { zip: homeZip } }).data?.dropoffArea;
  const ranked = rankLocations(found.data?.items ?? [], area.origin, { ...needs, area: reach });
  const tooFar = ranked.length > 0 && ranked.every(({ location }) => isOutsideArea(location, reach));
  const choice = { locations: ranked, chosen, onChoose };

  const toggle = !wide && (
    <Button
      kind="outlined"
      icon={mapShown ? List : MapIcon}
      label={mapShown ? 'List' : 'Map'}
      spokenLabel={mapShown ? 'Show the list' : 'Show the map'}
      onPress={() => setMapShown(!mapShown)}
      testID="toggle-map"
    />
  );
  const results = (
    <Stack row style={styles.top}>
      {(wide || !mapShown) && (
        <View style={styles.share}>
          <LocationList {...choice} needs={needs} />
        </View>
      )}
      {(wide || mapShown) && (
        <View style={styles.share}>
          <LocationMap {...choice} area={area} date={needs.date} />
        </View>
      )}
    </Stack>
  );
  const none = (
    <NothingHere
      icon={MapPinOff}
      title={needs.noPrinter ? 'No location here prints labels' : 'No locations here'}
      message="Try another ZIP code."
    />
  );

  return (
    <Stack>
      <FieldFrame ref={ref} testID="location-search">
        <AreaSearchBar search={search} right={toggle} />
        <ErrorText message={error} testID="location-error" />
      </FieldFrame>
      {tooFar && (
        <TooFarNotice
          town={formatTown(from)}
          onChangeFrom={onChangeFrom}
          onReturn={() => search.typeZip(homeZip)}
        />
      )}
      <Loaded query={found} what="drop-off locations">
        {() => (ranked.length > 0 ? results : none)}
      </Loaded>
      <CarrierNote about="locations" notice={found.data?.notice} />
    </Stack>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' }, share: { flex: 1 } });
