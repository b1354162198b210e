import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useOnline } from '../data/connection';
import { fetchReceipt, type ReceiptSubject } from '../data/receipts';
import { pdfOutput } from '../device/pdf-output';
import { Notice } from '../kit/Notice';
import { Stack } from '../kit/Stack';
import { TextLink } from '../kit/TextLink';
import { color } from '../kit/tokens';

interface Props {
  of: ReceiptSubject;
  id: string;
  reference: string;
}

/** Hands the receipt's PDF to the share sheet on a phone, and downloads it in a browser. */
export function ReceiptLink({ of, id, reference }: Props): ReactElement {
  const online = useOnline();
  const [fetching, setFetching] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function save(): Promise<void> {
    const name = `receipt-${reference}.pdf`;
    setProblem(undefined);
    setFetching(true);
    const file = await fetchReceipt(of, id, name);
    setFetching(false);
    if (!file.ok) return setProblem(file.failure.message);
    await pdfOutput
      .export(file.data, name)
      .catch(() => setProblem('The receipt couldn’t be passed on. Please try again.'));
  }

  return (
    <Stack gap="none">
      <Stack row>
        <TextLink
          icon={Download}
          label={fetching ? 'Getting the receipt…' : 'Save receipt (PDF)'}
          spokenLabel={`Save receipt (PDF) for ${reference}`}
          color={color.text}
          disabled={!online || fetching}
          onPress={() => void save()}
          testID="save-receipt"
        />
      </Stack>
      {problem && <Notice kind="trouble" message={problem} testID="receipt-problem" />}
    </Stack>
  );
}
