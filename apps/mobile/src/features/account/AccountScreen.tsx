import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useAccountRefresh } from '../../data/account';
import { useUser } from '../../data/auth';
import { signOut } from '../../data/client';
import { useAppNavigation } from '../../data/navigation';
import { Dialog } from '../../kit/Dialog';
import { useDismissal } from '../../kit/dismissal';
import { MenuGroup } from '../../kit/MenuGroup';
import { MenuItem } from '../../kit/MenuItem';
import { Text } from '../../kit/Text';
import { Screen } from '../../components/Screen';
import { ProfileSummary } from './ProfileSummary';

export function AccountScreen(): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const { refetch } = useAccountRefresh({});
  const [signingOut, setSigningOut] = useState(false);
  const stay = (): void => setSigningOut(false);
  const dismissal = useDismissal(stay);
  return (
    <Screen title="Account" testID="account-screen" onRefresh={refetch}>
      {user && <ProfileSummary user={user} />}
      {user?.role === 'staff' && (
        <MenuGroup title="Staff">
          <MenuItem
            icon={ClipboardList}
            label="Orders Admin"
            onPress={() => navigation.navigate('OrdersAdmin')}
            testID="to-orders-admin"
          />
        </MenuGroup>
      )}
      <MenuGroup title="Shipping">
        <MenuItem
          icon={MapPin}
          label="Addresses"
          onPress={() => navigation.navigate('Addresses')}
          testID="to-addresses"
        />
        <MenuItem
          icon={Luggage}
          label="My bags"
          onPress={() => navigation.navigate('MyBags')}
          testID="to-my-bags"
        />
      </MenuGroup>
      <MenuGroup title="Settings and help">
        <MenuItem
          icon={UserRound}
          label="Profile"
          onPress={() => navigation.navigate('Profile')}
          testID="to-profile"
        />
        <MenuItem
          icon={KeyRound}
          label="Passkeys"
          onPress={() => navigation.navigate('Passkeys')}
          testID="to-passkeys"
        />
        <MenuItem
          icon={LifeBuoy}
          label="Support"
          onPress={() => navigation.navigate('Support')}
          testID="to-support"
        />
      </MenuGroup>
      <MenuGroup>
        <MenuItem icon={LogOut} label="Sign out" onPress={() => setSigningOut(true)} testID="sign-out" />
        <MenuItem
          icon={Trash}
          label="Delete account"
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
          testID="to-delete-account"
        />
      </MenuGroup>
      <Text variant="small" centred testID="credits">
        ZIP code data: GeoNames, CC BY 4.0.{'\n'}Time zones: © OpenStreetMap contributors, ODbL.
      </Text>
      <Dialog
        visible={signingOut}
        title="Sign out?"
        message="Your trips stay in your account. Saved labels, your cart and any unfinished booking are removed from this device."
        confirmLabel="Sign out"
        onConfirm={() => dismissal.closeThen(() => void signOut())}
        onClose={stay}
        dismissal={dismissal}
        testID="sign-out-dialog"
      />
    </Screen>
  );
}
