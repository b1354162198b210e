import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { LabelFile } from '../../data/label-files';
import { openLabelFile } from '../../data/label-store';
import { pdfOutput } from '../../device/pdf-output';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';

const EXPORT = {
  share: { label: 'Share', icon: Share2 },
  download: { label: 'Download', icon: Download },
}[pdfOutput.exportKind];

const COULD_NOT = {
  print: `Printing isn’t available right now. Tap ${EXPORT.label} and print the file from another app.`,
  export: 'The file couldn’t be passed on. The same labels are in your e-mail.',
};
type Action = keyof typeof COULD_NOT;

export function PrintActions({ file, count }: { file: LabelFile; count: number }): ReactElement {
  const [fetchingFor, setFetchingFor] = useState<Action>();
  const [problem, setProblem] = useState<string>();

  async function start(action: Action): Promise<void> {
    setProblem(undefined);
    setFetchingFor(action);
    const opened = await openLabelFile(file);
    // The system's dialog may never report back, so the buttons do not wait for it.
    setFetchingFor(undefined);
    if (!opened.ok) return setProblem(opened.failure.message);
    await pdfOutput[action](opened.data, file.name).catch(() => setProblem(COULD_NOT[action]));
  }

  return (
    <>
      {problem && <Notice kind="trouble" message={problem} testID="print-problem" />}
      <Stack row wrap gap="sm">
        <Button
          kind="outlined"
          {...EXPORT}
          busy={fetchingFor === 'export'}
          onPress={() => void start('export')}
          testID="export-labels"
          style={styles.half}
        />
        <Button
          label={count > 1 ? `Print all ${count}` : 'Print'}
          icon={Printer}
          busy={fetchingFor === 'print'}
          onPress={() => void start('print')}
          testID="print-labels"
          style={styles.half}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '45%' } });
