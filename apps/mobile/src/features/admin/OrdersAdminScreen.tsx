import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { api } from '../../data/api';
import { useUser } from '../../data/auth';
import { useAppDispatch } from '../../data/store';
import { NothingHere } from '../../kit/NothingHere';
import { RefreshButton } from '../../components/RefreshButton';
import { Screen } from '../../components/Screen';
import { StaffLists } from './StaffLists';

export function OrdersAdminScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isStaff = useUser()?.role === 'staff';
  return (
    <Screen
      title="Orders Admin"
      scroll={!isStaff}
      right={isStaff && <RefreshButton onRefresh={() => dispatch(api.util.invalidateTags(['Admin']))} />}
      testID="admin-screen"
    >
      {isStaff ? (
        <StaffLists />
      ) : (
        <NothingHere
          icon={Lock}
          title="For staff only"
          message="Your own orders are on the Orders tab."
          testID="admin-staff-only"
        />
      )}
    </Screen>
  );
}
