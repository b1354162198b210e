/** Days are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  /** Above the calendar. Android's dialog has no room for it. */
  message?: string;
  /** The earliest day on offer. */
  first: string;
  last?: string;
  value: string | null;
  /** The day to show first, if not the value. */
  opensOn?: string;
  onChoose: (date: string) => void;
  /** Offers to remove a chosen date. */
  onClear?: () => void;
  /** Also called before `onChoose` and `onClear`. */
  onClose: () => void;
  /** Other days cannot be chosen, except in Android's dialog, so check the chosen day afterwards. */
  isOffered?: (date: string) => boolean;
  /** In a browser, a line under a month, which is given as `YYYY-MM`. */
  noteFor?: (month: string) => string;
  testID: string;
}
