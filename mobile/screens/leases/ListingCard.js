import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Card, Stack } from '../../components/ui/index.js';
import { SPACING } from '../../styles/theme.js';
import { ListingBadges, ListingPrice } from './ListingFacts.js';
import { ListingPhoto } from './ListingPhoto.js';

export function ListingCard({ listing }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      style={styles.card}
    >
      <ListingPhoto listing={listing} photoId={listing.photoIds[0]} style={styles.photo} />
      <Stack gap="xs" fill>
        <ListingPrice listing={listing} variant="heading" />
        <AppText variant="label">{listing.title}</AppText>
        <AppText variant="caption" color="muted">
          {listing.town}
        </AppText>
        <ListingBadges listing={listing} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md },
  photo: { width: 120, height: 100 },
});
