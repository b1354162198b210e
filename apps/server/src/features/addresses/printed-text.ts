import { offThread } from '../../printing/pool';
import type spell from './printed-text.worker';

const spellOffThread = offThread<typeof spell>('printed-text');

export async function previewPrintedText(text: string): Promise<{ printed: string | null }> {
  const printed = new TextDecoder().decode(await spellOffThread(text)).trim();
  return { printed: printed === text ? null : printed };
}
