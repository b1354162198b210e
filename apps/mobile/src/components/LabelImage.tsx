import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { LabelFile } from '../data/label-files';
import { useLabelFile } from '../data/labels';
import { color } from '../kit/tokens';
import { FailureNotice } from './FailureNotice';

interface Props {
  file: LabelFile;
  /** Spoken. */
  label: string;
  maxWidth: number;
  aspectRatio: number;
  testID: string;
}

/** A label or counter code from this device. Its room is kept while it loads. */
export function LabelImage({ file, label, testID, ...frame }: Props): ReactElement {
  const { data: uri, failure, refetch } = useLabelFile(file);
  if (failure) return <FailureNotice failure={failure} onRetry={refetch} />;
  return (
    <View testID={testID} style={[styles.frame, frame]}>
      {uri ? (
        // A cached copy would outlive the voiding of its label.
        <Image
          source={uri}
          cachePolicy="none"
          contentFit="contain"
          accessible
          alt={label}
          accessibilityLabel={label}
          style={styles.image}
        />
      ) : (
        <ActivityIndicator aria-label={`Loading ${label}`} color={color.faint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', justifyContent: 'center' },
  image: { width: '100%', height: '100%' },
});
