import { formatSides, type Product } from '@luggage/core';
import Luggage from 'lucide-react-native/icons/luggage';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import type { BagValues } from '../../../data/bag-draft';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { BagTile } from './BagTile';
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
          <Stack row wrap gap="sm" style={{ alignItems: 'stretch' }}>
            {spareBags.map((model, at) => (
              <BagTile
                key={at}
                icon={Luggage}
                name={model.name}
                note={formatSides(model)}
                onPress={() => onPick(appBag(model))}
                testID={`add-owned-${at + 1}`}
              />
            ))}
          </Stack>
        </Stack>
      )}
      <Stack gap="sm">
        <Text variant="overline">Your own bag or box</Text>
        <Stack row wrap gap="sm" style={{ alignItems: 'stretch' }}>
          {PRESETS.map((preset) => (
            <BagTile
              key={preset.id}
              icon={preset.icon}
              name={preset.name}
              note={formatSides(preset)}
              onPress={() => onPick(presetBag(preset))}
              testID={`add-${preset.id}`}
            />
          ))}
          <BagTile
            icon={Ruler}
            name="Custom size"
            note="Any box or case"
            onPress={() => onPick(BLANK_BAG)}
            testID="add-custom"
          />
        </Stack>
      </Stack>
    </Stack>
  );
}
