import type { ReactElement } from 'react';
import { BagTile } from '../../components/bags/BagTile';
import { BagTileGrid } from '../../components/bags/BagTileGrid';
import { type Preset, PRESETS } from '../../components/bags/presets';

interface Props {
  value: string | undefined;
  onChange: (preset: Preset) => void;
}

export function BagChoice({ value, onChange }: Props): ReactElement {
  return (
    <BagTileGrid role="radiogroup" aria-label="Bag">
      {PRESETS.map((preset) => (
        <BagTile
          key={preset.id}
          picture={preset.picture}
          name={preset.name}
          note={`About ${preset.typicalWeightLb} lb`}
          chosen={preset.id === value}
          onPress={() => onChange(preset)}
          testID={`prices-bag-${preset.id}`}
        />
      ))}
    </BagTileGrid>
  );
}
