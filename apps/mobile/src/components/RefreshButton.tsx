import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { usePullToRefresh } from '../kit/pull-to-refresh';
import { RoundButton } from '../kit/RoundButton';

/** For a screen's `right` slot: pulling is not open to a mouse or to every screen reader. */
export function RefreshButton({ onRefresh }: { onRefresh: () => unknown }): ReactElement {
  const pull = usePullToRefresh(onRefresh);
  return (
    <RoundButton
      icon={RefreshCw}
      label="Refresh"
      busy={pull.refreshing}
      onPress={pull.onRefresh}
      testID="refresh"
    />
  );
}
