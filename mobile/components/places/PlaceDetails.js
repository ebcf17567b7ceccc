import { formatDistanceAndDirection, joinDetails, toDialString } from '@haulworthy/domain';
import { StyleSheet } from 'react-native';
import { usePlaceLinks } from '../../hooks/usePlaceLinks.js';
import { useSettings } from '../../hooks/useSettings.js';
import { RADIUS, useTheme } from '../../styles/theme.js';
import { AppText, Badge, IconButton, Row, Stack } from '../ui/index.js';
import { getPlaceTitle, getTruckAccessBadge, listPlaceFacts } from './describePlace.js';
import { PlaceAddress } from './PlaceAddress.js';

/** A place as seen from `position`, with Call and Directions. `note` leads its list of facts. */
export function PlaceDetails({ place, position, note, children }) {
  const { colors } = useTheme();
  const { region, distanceUnit } = useSettings().settings;
  const { callNumber, openDirections } = usePlaceLinks();
  const title = getPlaceTitle(place, region);
  const facts = joinDetails([note, ...listPlaceFacts(place)]);
  const accessBadge = getTruckAccessBadge(place);
  const buttonStyle = [styles.button, { backgroundColor: colors.primarySurface }];
  return (
    <Row gap="md" style={styles.row}>
      <Stack gap="xs" fill>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="label">
          {formatDistanceAndDirection(position, place, distanceUnit)}
        </AppText>
        {facts ? <AppText variant="caption">{facts}</AppText> : null}
        <PlaceAddress place={place} />
        {accessBadge && <Badge {...accessBadge} />}
        {children}
      </Stack>
      <Stack gap="sm">
        <IconButton
          icon="navigate"
          label={`Directions to ${title}`}
          onPress={() => openDirections(place)}
          style={buttonStyle}
        />
        {toDialString(place.phone) ? (
          <IconButton
            icon="call"
            label={`Call ${title}`}
            onPress={() => callNumber(place.phone)}
            style={buttonStyle}
          />
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  button: { width: 52, height: 52, borderRadius: RADIUS.input },
});
