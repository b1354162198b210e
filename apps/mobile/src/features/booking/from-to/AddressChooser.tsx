import type { Address } from '@luggage/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { usePickedAddress } from '../../../data/addresses';
import { useOnline } from '../../../data/connection';
import { useAppNavigation } from '../../../data/navigation';
import { useAppSelector } from '../../../data/store';
import { FieldFrame } from '../../../kit/FieldFrame';
import { MenuGroup } from '../../../kit/MenuGroup';
import { MenuItem } from '../../../kit/MenuItem';
import type { Focusable } from '../../../kit/reveal';
import { Stack } from '../../../kit/Stack';
import { Text } from '../../../kit/Text';
import { TextLink } from '../../../kit/TextLink';
import { color, space } from '../../../kit/tokens';
import { AddressChoice } from '../../../components/AddressChoice';
import { AddressSheet } from '../../../components/AddressSheet';

const SUGGESTIONS = 3;
const TITLES = { from: 'From', to: 'To' };
const INVITATIONS = { from: 'Where your bags start', to: 'Where you’ll meet them' };

interface Props {
  end: 'from' | 'to';
  addresses: Address[];
  chosen: Address | undefined;
  /** The address at the trip's other end, which is not suggested here. */
  otherId: string | null;
  onChoose: (addressId: string) => void;
  error: string | undefined;
  /** Beside the heading. */
  action?: ReactNode;
  ref: Ref<Focusable>;
}

/** A few addresses to choose from, then the chosen one alone. The rest are a search away. */
export function AddressChooser(props: Props): ReactElement {
  const { end, addresses, chosen, otherId, onChoose, error, action, ref } = props;
  const navigation = useAppNavigation();
  const online = useOnline();
  const [browsing, setBrowsing] = useState(false);
  const zip = useAppSelector((state) => state.draft.zips?.[end]);
  usePickedAddress(end, onChoose);
  const title = TITLES[end];
  const others = addresses.filter(({ id }) => id !== otherId);
  // An estimate's ZIP code with no saved address in it calls for a new one.
  const shown = chosen ? [chosen] : others.slice(0, zip ? 0 : SUGGESTIONS);
  const adding = {
    icon: Plus,
    label: zip && !chosen ? `Add the address in ${zip}` : 'Add an address',
    disabled: !online,
    onPress: () => navigation.navigate('AddressForm', { pickFor: end, zip: chosen ? undefined : zip }),
    testID: `${end}-add`,
  };
  const addLabel = `Add an address to ship ${end}`;
  const browse = (chosen ? addresses : others).length > shown.length && (
    <TextLink
      label={chosen ? 'Change' : zip ? 'Use a saved address' : `See all ${addresses.length}`}
      spokenLabel={chosen && `Change the ${title} address`}
      color={color.text}
      onPress={() => setBrowsing(true)}
      testID={`${end}-change`}
    />
  );
  return (
    <Stack gap="none" testID={`${end}-chooser`}>
      <FieldFrame ref={ref} error={error} testID={end}>
        <Stack row spread wrap gap="none">
          <Text variant="overline">{title}</Text>
          <Stack row wrap gap="none" style={{ columnGap: space.lg, flexShrink: 1 }}>
            {action}
            {chosen && <TextLink {...adding} label="Add" spokenLabel={addLabel} color={color.text} />}
            {chosen && browse}
          </Stack>
        </Stack>
        {shown.length === 0 ? (
          <MenuGroup>
            <MenuItem {...adding} note={INVITATIONS[end]} />
          </MenuGroup>
        ) : (
          <Stack role="radiogroup" aria-label={title}>
            {shown.map((address) => (
              <AddressChoice
                key={address.id}
                address={address}
                chosen={address === chosen}
                onPress={() => (chosen ? setBrowsing(true) : onChoose(address.id))}
                testID={`${end}-${address.id}`}
              />
            ))}
          </Stack>
        )}
      </FieldFrame>
      {!chosen && (
        <Stack row spread wrap gap="none">
          {shown.length > 0 && <TextLink {...adding} spokenLabel={addLabel} />}
          {browse}
        </Stack>
      )}
      {browsing && (
        <AddressSheet
          title={`Ship ${end}`}
          addresses={addresses}
          chosenId={chosen?.id}
          onChoose={(addressId) => {
            setBrowsing(false);
            onChoose(addressId);
          }}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Stack>
  );
}
