import { type DropoffLocation, type DropoffNeeds, rankLocations } from '@luggage/core';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useLocations } from '../../data/collection';
import { FieldFrame, type FrameProps } from '../../kit/FieldFrame';
import { NothingHere } from '../../kit/NothingHere';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { CarrierNote } from '../CarrierNote';
import { Loaded } from '../Loaded';
import { AreaSearchBar } from './AreaSearchBar';
import { LocationMap } from './LocationMap';
import { LocationRow } from './LocationRow';
import { useAreaSearch } from './search-area';

interface Props extends Pick<FrameProps, 'error' | 'ref'> {
  startZip: string;
  needs: DropoffNeeds;
  chosen: DropoffLocation | null;
  onChoose: (location: DropoffLocation) => void;
}

/** The search, the map and the list, all showing one choice. */
export function LocationFinder({ startZip, needs, chosen, onChoose, ...frame }: Props): ReactElement {
  const search = useAreaSearch(startZip);
  const { area } = search;
  const found = useLocations({ query: { zip: area.zip } });
  const ranked = rankLocations(found.data?.items ?? [], area.origin, needs);
  const groups = [
    {
      title: needs.bags.length === 1 ? 'Can take your bag' : 'Can take all your bags',
      rows: ranked.filter(({ refusal }) => !refusal),
    },
    { title: 'Not for this trip', rows: ranked.filter(({ refusal }) => refusal) },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      <AreaSearchBar search={search} />
      <FieldFrame {...frame} testID="location">
        <Loaded query={found} what="drop-off locations">
          {() =>
            ranked.length > 0 ? (
              <LocationMap area={area} locations={ranked} chosen={chosen} onChoose={onChoose} />
            ) : (
              <NothingHere
                icon={MapPinOff}
                title={needs.noPrinter ? 'No location here prints labels' : 'No locations here'}
                message="Try another ZIP code."
              />
            )
          }
        </Loaded>
        <CarrierNote about="locations" notice={found.data?.notice} />
      </FieldFrame>
      <Stack role="radiogroup" aria-label="Drop-off locations" testID="location-list">
        {groups.map(({ title, rows }) => (
          <Stack key={title}>
            <Text variant="overline">{title}</Text>
            {rows.map((row) => (
              <LocationRow
                key={row.location.id}
                ranked={row}
                date={needs.date}
                chosen={row.location.id === chosen?.id}
                onPress={() => onChoose(row.location)}
              />
            ))}
          </Stack>
        ))}
      </Stack>
    </>
  );
}
