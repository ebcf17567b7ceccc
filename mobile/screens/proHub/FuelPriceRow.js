import {
  formatFuelPrice,
  FUEL_MARKETS,
  FUEL_SOURCE_LABELS,
  isFuelPriceStale,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText, Badge, Button, Row, Stack } from '../../components/ui/index.js';

/** `fuelPrice` is a station's price or an average, and `dateText` says when it was observed. */
export function FuelPriceRow({ fuelPrice, dateText, now }) {
  const navigation = useNavigation();
  const { price, currency, source, observedAt, observedOn } = fuelPrice;
  const { fuelUnit, unitName } = FUEL_MARKETS[currency];
  return (
    <Stack gap="xs">
      <Row wrap spread>
        <AppText variant="title">
          {formatFuelPrice(fuelPrice)}
          <AppText color="muted"> a {unitName}</AppText>
        </AppText>
        <Button
          label="Use"
          aria-label={`Use ${formatFuelPrice(fuelPrice)} in the calculator`}
          icon="calculator-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate('LoadCalculator', { fuelPrice: price, fuelUnit, currency })
          }
        />
      </Row>
      <AppText variant="caption" color="muted">
        {FUEL_SOURCE_LABELS[source]} · {dateText}
      </AppText>
      {isFuelPriceStale(observedAt ?? observedOn, now) && (
        <Badge tone="warning" label="May be out of date" />
      )}
    </Stack>
  );
}
