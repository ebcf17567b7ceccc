import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/theme.js';
import { Dialog } from '../modal/Dialog.js';
import { AppText, Icon, Touchable } from '../ui/index.js';
import { TownSearch } from './TownSearch.js';

function describeOrigin({ town, position, locationError }) {
  if (town) return `Near ${town.name}`;
  if (position) return 'Near you';
  return locationError ? 'Choose a town' : 'Finding you…';
}

/** Shows where `nearby`, a result of `useNearby`, searches from, and lets the driver change it. */
export function OriginButton({ nearby }) {
  const [isOpen, setIsOpen] = useState(false);
  const description = describeOrigin(nearby);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={`${description}. Change`}
        disabled={!nearby.placeFile}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name={nearby.town ? 'location' : 'locate'} size={22} color="primary" />
        <AppText variant="label" color="primary" style={styles.label}>
          {description}
        </AppText>
        <Icon name="chevron-down" size={18} color="primary" />
      </Touchable>
      {isOpen && (
        <Dialog title="Search near" onClose={closeDialog}>
          <TownSearch nearby={nearby} autoFocus onDone={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
