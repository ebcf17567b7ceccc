import { Button, EmptyState } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useOwnListings } from '../../hooks/useListings.js';
import { ListingCard } from './ListingCard.js';

export function OwnListingsScreen({ navigation }) {
  const { query, items } = useOwnListings();
  return (
    <PagedListScreen
      query={query}
      items={items}
      renderItem={(listing) => <ListingCard listing={listing} />}
      empty={
        <EmptyState
          icon="pricetags-outline"
          title="You have no listings"
          message="Offer a truck, trailer or equipment by the week."
        />
      }
      footer={
        <Button label="New listing" icon="add" onPress={() => navigation.navigate('NewListing')} />
      }
    />
  );
}
