import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { draftChanged } from '../../data/draft';
import { type Leg, LEGS } from '../../data/draft-schema';
import { LEG_NAMES, selectShownLeg } from '../../data/legs';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { Tappable } from '../../kit/Tappable';
import { Text } from '../../kit/Text';
import { color, space } from '../../kit/tokens';

interface Props {
  /** What is chosen for each leg, so that neither has to be opened to be checked. */
  summaries: Record<Leg, string>;
  testID: string;
}

/** Switches a step between the two legs of a round trip. */
export function LegTabs({ summaries, testID }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const shown = useAppSelector(selectShownLeg);
  return (
    <View role="tablist" aria-label="Leg of the trip" style={styles.tabs}>
      {LEGS.map((leg) => (
        <Tappable
          key={leg}
          role="tab"
          aria-selected={leg === shown}
          onPress={() => dispatch(draftChanged({ shownLeg: leg }))}
          testID={`${testID}-${leg}`}
          style={[styles.tab, leg === shown && styles.shown]}
        >
          <Text variant="action" centred muted={leg !== shown} maxFontSizeMultiplier={1.6}>
            {LEG_NAMES[leg]}
          </Text>
          <Text variant="small" centred maxFontSizeMultiplier={1.6}>
            {summaries[leg]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginTop: -space.xs },
  tab: {
    flex: 1,
    paddingHorizontal: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 2,
    borderColor: color.outline,
  },
  shown: { borderColor: color.text },
});
