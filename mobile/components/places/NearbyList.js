import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme.js';
import { AppText, Card, Stack } from '../ui/index.js';
import { AttributionLink } from './AttributionLink.js';

export const MAX_LIST_LENGTH = 50;

/** The `list` of a NearbyScreen: a card with `renderDetails(item)` for each of `items`. */
export function NearbyList({ nearby, items, renderDetails, header, empty }) {
  const footer = (
    <>
      {items.length > 0 && (
        <AppText variant="caption" color="muted" align="center">
          Distances are in a straight line. A map app for cars does not know your height or weight.
        </AppText>
      )}
      <AttributionLink sources={nearby.placeFile.sources} />
    </>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <Card>{renderDetails(item)}</Card>
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <Stack gap="sm" style={styles.item}>
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  item: { paddingBottom: SPACING.md },
});
