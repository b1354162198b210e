import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useAppNavigation, useParams } from '../../data/navigation';
import { Button } from '../../kit/Button';
import { NothingHere } from '../../kit/NothingHere';
import { PriceResults } from './PriceResults';
import { searchSchema } from './search';

export function PricesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const search = searchSchema.safeParse(useParams('Prices')).data;
  if (search) return <PriceResults search={search} />;
  return (
    <Screen title="Prices" testID="prices-screen">
      <NothingHere
        icon={SearchX}
        title="This link is incomplete"
        message="Give two ZIP codes and a bag to see prices."
      >
        <Button
          label="See prices"
          onPress={() => navigation.replace('SeePrices')}
          testID="see-prices-again"
        />
      </NothingHere>
    </Screen>
  );
}
