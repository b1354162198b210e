import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabelFile } from '../../data/label-files';
import { useLabelFile } from '../../data/labels';
import type { PdfViewProps } from '../../device/PdfView';
import { outlined } from '../../kit/shapes';
import { Loaded } from '../../components/Loaded';

interface Props {
  file: LabelFile;
  viewer: ComponentType<PdfViewProps>;
}

export function PdfPages({ file, viewer: Viewer }: Props): ReactElement {
  return (
    <Loaded query={useLabelFile(file)} what="the label">
      {(uri) => (
        <View style={styles.frame}>
          <Viewer key={uri} uri={uri} label="The labels as they will print" />
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  frame: { ...outlined, flexGrow: 1, minHeight: 320, overflow: 'hidden' },
});
