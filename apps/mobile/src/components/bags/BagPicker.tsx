import { formatSides, type Product } from '@luggage/core';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import type { BagValues } from '../../data/bag-draft';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { picturesOf } from '../product-pictures';
import { BagTile } from './BagTile';
import { BagTileGrid } from './BagTileGrid';
import { appBag, BLANK_BAG, presetBag, PRESETS } from './presets';

interface Props {
  /** One entry for each owned bag that is not yet in the trip. */
  spareBags: Product[];
  onPick: (bag: BagValues) => void;
}

export function BagPicker({ spareBags, onPick }: Props): ReactElement {
  return (
    <Stack gap="lg">
      {spareBags.length > 0 && (
        <Stack gap="sm">
          <Text variant="overline">My bags</Text>
          <BagTileGrid>
            {spareBags.map((model, at) => (
              <BagTile
                key={at}
                picture={picturesOf(model.sku)[0]}
                name={model.name}
                note={formatSides(model)}
                onPress={() => onPick(appBag(model))}
                testID={`add-owned-${at + 1}`}
              />
            ))}
          </BagTileGrid>
        </Stack>
      )}
      <Stack gap="sm">
        <Text variant="overline">Your own bag or box</Text>
        <BagTileGrid>
          {PRESETS.map((preset) => (
            <BagTile
              key={preset.id}
              picture={preset.picture}
              name={preset.name}
              note={formatSides(preset)}
              onPress={() => onPick(presetBag(preset))}
              testID={`add-${preset.id}`}
            />
          ))}
        </BagTileGrid>
      </Stack>
      <Button
        kind="outlined"
        icon={Ruler}
        label="Custom size"
        onPress={() => onPick(BLANK_BAG)}
        testID="add-custom"
      />
    </Stack>
  );
}
