import { findSuppliers, PLACE_CATEGORY_LABELS } from '@haulworthy/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { TextBox } from '../../components/form/index.js';
import { MAX_LIST_LENGTH, NearbyList } from '../../components/places/NearbyList.js';
import { NearbyScreen } from '../../components/places/NearbyScreen.js';
import { PlaceDetails } from '../../components/places/PlaceDetails.js';
import { AppText, Button, EmptyState, IconButton } from '../../components/ui/index.js';
import { useNearby } from '../../hooks/useNearby.js';
import { usePositionSharing } from '../../hooks/usePositionSharing.js';
import { useSettings } from '../../hooks/useSettings.js';

function describeResult({ match, term }, text) {
  if (match === 'term') return `Suppliers for “${term}”, truck specialists first.`;
  if (match === 'name') return `Suppliers named “${text}”.`;
  if (text) return `Nothing matches “${text}”, so these are all the suppliers nearby.`;
  return 'All suppliers, truck specialists first.';
}

function SupplierList({ nearby, text }) {
  const { placeFile, position } = nearby;
  const labels = PLACE_CATEGORY_LABELS[useSettings().settings.region];
  const result = useMemo(
    () => findSuppliers(placeFile, { text, position }),
    [placeFile, text, position],
  );
  const summary = result.suppliers.length > 0 && (
    <AppText variant="caption" color="muted" aria-live="polite">
      {describeResult(result, text)} Call to check stock.
    </AppText>
  );
  return (
    <NearbyList
      nearby={nearby}
      items={result.suppliers.slice(0, MAX_LIST_LENGTH)}
      renderDetails={(place) => (
        <PlaceDetails place={place} position={position} note={labels[place.category]} />
      )}
      header={summary}
      empty={
        <EmptyState
          icon="construct-outline"
          title="No supplier listed near here"
          message="Our data has gaps. Call your breakdown service, and share your position with them."
        />
      }
    />
  );
}

export function PartsFinderScreen({ route }) {
  const { terms } = useSettings();
  const nearby = useNearby();
  const sharePosition = usePositionSharing(nearby.town);
  const [text, setText] = useState(route.params?.term ?? '');
  const searchedText = useDeferredValue(text.trim());
  const clearButton = text ? (
    <IconButton icon="close-circle" label="Clear" color="muted" onPress={() => setText('')} />
  ) : null;
  return (
    <NearbyScreen
      nearby={nearby}
      controls={
        <TextBox
          label="What do you need?"
          placeholder={`Air line, ${terms.tyre}, brake chamber…`}
          value={text}
          onChangeText={setText}
          maxLength={80}
          autoCorrect={false}
          returnKeyType="search"
          trailing={clearButton}
        />
      }
      list={<SupplierList nearby={nearby} text={searchedText} />}
      footer={<Button label="Share my position" icon="share-outline" onPress={sharePosition} />}
    />
  );
}
