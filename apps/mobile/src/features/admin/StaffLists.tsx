import { type ReactElement, useState } from 'react';
import { useFlags } from '../../data/admin';
import { FilterChips } from '../../kit/FilterChips';
import { ActivityList } from './ActivityList';
import { FlagList } from './FlagList';
import { RecordList } from './RecordList';

type Shown = 'all' | 'order' | 'trip' | 'flags' | 'activity';

export function StaffLists(): ReactElement {
  const [shown, setShown] = useState<Shown>('all');
  const [initialSearch, setInitialSearch] = useState('');
  const flags = useFlags({ query: {} });
  const count = flags.data?.length ? ` (${flags.data.length}${flags.hasMore ? '+' : ''})` : '';

  function show(next: Shown, search = ''): void {
    setInitialSearch(search);
    setShown(next);
    if (next === 'flags') void flags.refetch();
  }

  const filter = (
    <FilterChips<Shown>
      label="Show"
      options={[
        { value: 'all', label: 'All' },
        { value: 'order', label: 'Orders' },
        { value: 'trip', label: 'Trips' },
        { value: 'flags', label: `Needs attention${count}` },
        { value: 'activity', label: 'Activity' },
      ]}
      value={shown}
      onChange={show}
      testID="admin-filter"
    />
  );
  if (shown === 'flags')
    return <FlagList flags={flags} filter={filter} onShow={(reference) => show('all', reference)} />;
  if (shown === 'activity') return <ActivityList filter={filter} />;
  return (
    <RecordList kind={shown === 'all' ? undefined : shown} initialSearch={initialSearch} filter={filter} />
  );
}
