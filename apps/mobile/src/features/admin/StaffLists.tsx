import { type ReactElement, useState } from 'react';
import { useTasks } from '../../data/admin';
import { FilterChips } from '../../kit/FilterChips';
import { ActivityList } from './ActivityList';
import { TaskList } from './TaskList';
import { RecordList } from './RecordList';

type Shown = 'all' | 'order' | 'trip' | 'tasks' | 'activity';

export function StaffLists(): ReactElement {
  const [shown, setShown] = useState<Shown>('all');
  const [initialSearch, setInitialSearch] = useState('');
  const tasks = useTasks({ query: {} });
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
        { value: 'order', label: 'Orders' },
        { value: 'trip', label: 'Trips' },
        { value: 'tasks', label: `Needs attention${count}` },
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
  return (
    <RecordList kind={shown === 'all' ? undefined : shown} initialSearch={initialSearch} filter={filter} />
  );
}
