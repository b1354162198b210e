import { type ReactElement, useState } from 'react';
import { useStaffTasks } from '../../data/admin';
import { FilterChips } from '../../kit/FilterChips';
import { ActivityList } from './ActivityList';
import { RecordList, type RecordView } from './RecordList';
import { TaskList } from './TaskList';

type Shown = RecordView | 'tasks' | 'activity';

export function StaffLists(): ReactElement {
  const [shown, setShown] = useState<Shown>('all');
  const [initialSearch, setInitialSearch] = useState('');
  const tasks = useStaffTasks({ query: {} });
  const count = tasks.data?.length ? ` (${tasks.data.length}${tasks.hasMore ? '+' : ''})` : '';

  function show(next: Shown, search = ''): void {
    setInitialSearch(search);
    setShown(next);
    if (next === 'tasks') void tasks.refetch();
  }

  const filter = (
    <FilterChips<Shown>
      label="Show"
      options={[
        { value: 'all', label: 'All' },
        { value: 'trip', label: 'Trips' },
        { value: 'tasks', label: `Needs attention${count}` },
        { value: 'order', label: 'Orders' },
        { value: 'ready', label: 'Ready to ship' },
        { value: 'deposit', label: 'Deposit paid' },
        { value: 'activity', label: 'Activity' },
      ]}
      value={shown}
      onChange={show}
      testID="admin-filter"
    />
  );
  if (shown === 'tasks')
    return <TaskList tasks={tasks} filter={filter} onShow={(reference) => show('all', reference)} />;
  if (shown === 'activity') return <ActivityList filter={filter} />;
  return <RecordList view={shown} initialSearch={initialSearch} filter={filter} />;
}
