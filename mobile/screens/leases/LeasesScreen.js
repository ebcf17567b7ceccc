import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, Row } from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useUnreadMessageCount } from '../../hooks/useConversations.js';
import { useLiveListings } from '../../hooks/useListings.js';
import { useSettings } from '../../hooks/useSettings.js';
import { ListingCard } from './ListingCard.js';
import { ListingFilters } from './ListingFilters.js';

export function LeasesScreen({ navigation }) {
  const { region, currency } = useSettings().settings;
  const [filter, setFilter] = useState({});
  const { query, items } = useLiveListings({ ...filter, region, currency });
  const unreadCount = useUnreadMessageCount();

  const header = (
    <>
      <Row wrap>
        <Button
          label={unreadCount > 0 ? `Messages (${unreadCount})` : 'Messages'}
          icon={unreadCount > 0 ? 'chatbubbles' : 'chatbubbles-outline'}
          variant="secondary"
          onPress={() => navigation.navigate('Conversations')}
          style={styles.shortcut}
        />
        <Button
          label="My listings"
          icon="pricetags-outline"
          variant="secondary"
          onPress={() => navigation.navigate('OwnListings')}
          style={styles.shortcut}
        />
      </Row>
      <ListingFilters filter={filter} onChange={setFilter} />
    </>
  );
  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      actionLabel="Clear filters"
      onAction={() => setFilter({})}
    />
  ) : (
    <EmptyState
      icon="key-outline"
      title="Nothing for hire yet"
      message="Have a truck or trailer standing idle? Listing it is free."
    />
  );
  return (
    <PagedListScreen
      query={query}
      items={items}
      renderItem={(listing) => <ListingCard listing={listing} />}
      header={header}
      empty={empty}
      footer={
        <Button
          label="List your own"
          icon="add"
          onPress={() => navigation.navigate('NewListing')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1 } });
