import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '../kit/BrandMark';
import { color } from '../kit/tokens';

export function Splash(): ReactElement {
  return (
    <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: color.page }}>
      <BrandMark size={96} />
    </View>
  );
}
