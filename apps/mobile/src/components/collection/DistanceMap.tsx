import { layOutBearingMap, type Position } from '@luggage/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import type { StreetMapProps } from '../../device/street-map-props';
import { Text } from '../../kit/Text';
import { color, corner, size, tones } from '../../kit/tokens';

const LABEL = { width: 40, height: 16 };

interface Props {
  origin: Position;
  pins: StreetMapProps['pins'];
}

/** The map that needs no map service: north is up, and a pin moved aside has a line to its true place. */
export function DistanceMap({ origin, pins }: Props): ReactElement {
  const [frame, setFrame] = useState<{ width: number; height: number }>();
  const places = pins.map((pin) => pin.position);
  // Under a later screen it measures 0 by 0.
  const layout = !!frame?.width && layOutBearingMap(origin, places, { ...frame, pinSize: size.target });
  const [x, y] = [(frame?.width ?? 0) / 2, (frame?.height ?? 0) / 2];
  return (
    <View testID="distance-map" style={styles.map} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {layout && (
        <>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width={2 * x} height={2 * y} viewBox={`${-x} ${-y} ${2 * x} ${2 * y}`}>
              {layout.rings.map(({ miles, radius }) => (
                <Circle key={miles} r={radius} fill={color.page} fillOpacity={0.5} />
              ))}
              <Path d={`M${-x} 0H${x}M0 ${-y}V${y}`} stroke={color.outline} />
              {layout.rings.map(({ miles, radius }) => (
                <Circle
                  key={miles}
                  r={radius}
                  fill="none"
                  stroke={color.faint}
                  strokeOpacity={0.6}
                  strokeDasharray="3 4"
                />
              ))}
              <Path d={`M${x - 16} ${8 - y}l5 13l-5 -3l-5 3z`} fill={color.secondary} />
              <Circle r={11} fill={tones.moving.fill} />
              <Circle r={5} fill={tones.moving.text} />
              {layout.marks.map(({ spot, pin }, index) => {
                const ink = pins[index]?.chosen ? color.red : color.faint;
                return (
                  <G key={pins[index]?.id}>
                    <Line x1={spot.x} y1={spot.y} x2={pin.x} y2={pin.y} stroke={ink} />
                    <Circle cx={spot.x} cy={spot.y} r={2.5} fill={ink} />
                  </G>
                );
              })}
            </Svg>
            <Text variant="chip" muted allowFontScaling={false} centred style={styles.north}>
              N
            </Text>
            {layout.rings.map(({ miles, label }) => (
              <Text
                key={miles}
                variant="small"
                centred
                allowFontScaling={false}
                style={[
                  styles.label,
                  { left: x + label.x - LABEL.width / 2, top: y + label.y - LABEL.height / 2 },
                ]}
              >
                {miles} mi
              </Text>
            ))}
          </View>
          {layout.marks.map(({ pin }, index) => (
            <View
              key={pins[index]?.id}
              style={[styles.pin, { left: x + pin.x - size.target / 2, top: y + pin.y - size.target / 2 }]}
            >
              {pins[index]?.view}
            </View>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  north: { position: 'absolute', top: 22, right: 8, width: 16 },
  label: {
    ...LABEL,
    position: 'absolute',
    fontSize: 11,
    borderRadius: corner.round,
    backgroundColor: color.page,
  },
  pin: { position: 'absolute', pointerEvents: 'box-none' },
});
