import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, corner } from './tokens';

export function ProgressLine({ label, done, of }: { label: string; done: number; of: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={of}
      aria-valuenow={done}
      style={styles.line}
    >
      <View style={[styles.line, { width: `${(100 * done) / of}%`, backgroundColor: color.red }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 4, borderRadius: corner.round, backgroundColor: color.fillPressed },
});
