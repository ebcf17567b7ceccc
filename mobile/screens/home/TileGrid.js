import { TIER_LABELS } from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Badge, Card, Icon, Row, Stack } from '../../components/ui/index.js';
import { useEntitlement } from '../../hooks/useEntitlement.js';
import { SPACING } from '../../styles/theme.js';
import { TILE_GROUPS } from './tiles.js';

const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

function Tile({ tile, isLocked, onPress }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <Card
      aria-label={tile.label}
      accessibilityHint={isLocked ? `Needs ${TIER_LABELS[tile.tier]}` : undefined}
      onPress={onPress}
      style={[styles.tile, { flexBasis }]}
    >
      <Row spread>
        <Icon name={tile.icon} size={28} color="primary" />
        {isLocked && <Badge label={TIER_LABELS[tile.tier]} tone="warning" icon="lock-closed" />}
      </Row>
      <AppText variant="label">{tile.label}</AppText>
    </Card>
  );
}

export function TileGrid() {
  const navigation = useNavigation();
  const { hasTier, hasEverHadTier } = useEntitlement();

  // After a tier expires its screens still open, because their records stay readable.
  function openTile({ route, tier }) {
    if (tier && !hasEverHadTier(tier)) navigation.navigate('Paywall', { tier });
    else navigation.navigate(route);
  }

  return TILE_GROUPS.map(({ title, tiles }) => (
    <Stack key={title} gap="sm" style={styles.group}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <View style={styles.grid}>
        {tiles.map((tile) => (
          <Tile
            key={tile.route}
            tile={tile}
            isLocked={!hasTier(tile.tier ?? 'free')}
            onPress={() => openTile(tile)}
          />
        ))}
      </View>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  group: { marginTop: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
});
