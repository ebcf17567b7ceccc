import { MIN_TOWN_QUERY_LENGTH, UserError } from '@haulworthy/domain';
import { useMemo, useState } from 'react';
import { useLinks } from '../../hooks/useLinks.js';
import { TextBox } from '../form/index.js';
import { AppText, Button, ListRow, Stack } from '../ui/index.js';

const describeArea = ({ areaName, nearbyCity }) =>
  nearbyCity ? `${areaName}, nearest city ${nearbyCity}` : areaName;

/** Sets the origin of `nearby`, a result of `useNearby`, to a town or to the phone's position. */
export function TownSearch({ nearby, autoFocus, onDone }) {
  const { placeFile, chooseTown, locatePhone } = nearby;
  const { openSettings } = useLinks();
  const [query, setQuery] = useState('');
  const towns = useMemo(() => placeFile.searchTowns(query), [placeFile, query]);

  function selectTown(town) {
    chooseTown(town);
    onDone?.();
  }

  async function selectPhonePosition() {
    const error = await locatePhone();
    onDone?.();
    if (error === 'denied') await openSettings();
    if (error === 'unavailable') throw new UserError('Your phone cannot find its position.');
  }

  return (
    <Stack gap="sm">
      <TextBox
        label="Town or city"
        value={query}
        onChangeText={setQuery}
        maxLength={80}
        autoCorrect={false}
        autoFocus={autoFocus}
        returnKeyType="search"
      />
      {towns.map((town) => (
        <ListRow
          key={town.id}
          aria-label={`${town.name}, ${describeArea(town)}`}
          title={town.name}
          subtitle={describeArea(town)}
          onPress={() => selectTown(town)}
        />
      ))}
      {towns.length === 0 && query.trim().length >= MIN_TOWN_QUERY_LENGTH && (
        <AppText color="muted">No town found. Check the spelling, or try a larger one.</AppText>
      )}
      <Button
        label="Use my position"
        icon="locate"
        variant="secondary"
        onPress={selectPhonePosition}
      />
    </Stack>
  );
}
