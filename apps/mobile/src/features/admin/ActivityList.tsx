import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement, ReactNode } from 'react';
import { useStaffActivity } from '../../data/admin';
import { Card } from '../../kit/Card';
import { NothingHere } from '../../kit/NothingHere';
import { Text } from '../../kit/Text';
import { space } from '../../kit/tokens';
import { LoadedList } from '../../components/LoadedList';
import { actionLine, subjectTitle } from './status-text';

export function ActivityList({ filter }: { filter: ReactNode }): ReactElement {
  return (
    <LoadedList
      query={useStaffActivity({ query: {} })}
      what="staff activity"
      header={filter}
      empty={
        <NothingHere
          icon={ClipboardList}
          title="No activity yet"
          message="Whatever staff do here is listed, with who did it."
        />
      }
      renderItem={(entry) => (
        <Card style={{ gap: space.xs }} testID="admin-activity">
          <Text variant="heading" selectable>
            {subjectTitle(entry)}
          </Text>
          <Text>{actionLine(entry)}</Text>
          {entry.reason && <Text variant="note">{entry.reason}</Text>}
        </Card>
      )}
    />
  );
}
