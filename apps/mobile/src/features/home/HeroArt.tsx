import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { color } from '../../kit/tokens';

/** Two labelled suitcases under a route that ends at a pin. */
export function HeroArt(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 180 200">
      <Circle cx={140} cy={170} r={112} fill="#1B1C1F" />
      <Circle cx={140} cy={170} r={76} fill="#26282D" />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M48 112C52 62 92 40 138 44" stroke={color.faint} strokeWidth={2} strokeDasharray="1 7" />
        <Path d="M116 92V66h26v26" stroke={color.onDarkSecondary} strokeWidth={4} />
        <Path d="M62 128v-9h22v9" stroke={color.onDarkSecondary} strokeWidth={4} />
      </G>
      <Path d="M150 46c-7-8-10-12-10-17a10 10 0 0 1 20 0c0 5-3 9-10 17z" fill={color.red} />
      <Circle cx={150} cy={29} r={3.5} fill={color.onDark} />
      {[56, 90, 111, 149].map((x) => (
        <Circle key={x} cx={x} cy={179} r={4.5} fill={color.faint} />
      ))}
      <Rect x={97} y={88} width={65} height={89} rx={12} fill={color.red} />
      <Path
        d="M113 102v61M129.5 102v61M146 102v61"
        stroke={color.redPressed}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect x={43} y={126} width={60} height={51} rx={10} fill={color.fill} />
      <Path d="M57 126v51M89 126v51" stroke={color.onDarkSecondary} strokeWidth={5} />
      <G transform="rotate(10 140 118)">
        <Rect x={127} y={99} width={26} height={37} rx={3} fill={color.page} />
        <Path d="M131 106h18M131 111h11" stroke={color.faint} strokeWidth={2} />
        <Path
          d="M132 118v13M135 118v13M139.5 118v13M141 118v13M145 118v13M148 118v13"
          stroke={color.text}
          strokeWidth={1.6}
        />
      </G>
    </Svg>
  );
}
