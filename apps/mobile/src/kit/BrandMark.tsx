import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { MARK } from './brand';
import { color } from './tokens';

export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={color.red} />
      <Path d={MARK.outline} fill="none" stroke={color.onDark} strokeWidth={3} strokeLinecap="round" />
      <Path d={MARK.solid} fill={color.onDark} fillRule="evenodd" />
    </Svg>
  );
}
