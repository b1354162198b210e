/** Days are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  /** The earliest day on offer. */
  first: string;
  last?: string;
  value: string | null;
  onChoose: (date: string) => void;
  /** Offers to remove a chosen date. */
  onClear?: () => void;
  /** Also called before `onChoose` and `onClear`. */
  onClose: () => void;
  /** Greys days out in a browser. The phones' pickers cannot, so check the chosen day afterwards. */
  isOffered?: (date: string) => boolean;
  testID: string;
}
