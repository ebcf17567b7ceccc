import {
  formatDate,
  formatFuelPrice,
  formatReportAge,
  FUEL_MARKETS,
  FUEL_SOURCE_LABELS,
  isFuelPriceStale,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText, Badge, Button, Row, Stack } from '../../components/ui/index.js';
import { useClockSelector } from '../../hooks/useClockSelector.js';
import { useSettings } from '../../hooks/useSettings.js';

/** `fuelPrice` is a station's price or an average. */
export function FuelPriceRow({ fuelPrice }) {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { price, currency, source, observedAt, observedOn } = fuelPrice;
  const { fuelUnit, unitName } = FUEL_MARKETS[currency];
  const dateText = useClockSelector((now) =>
    observedAt ? formatReportAge(observedAt, now) : formatDate(observedOn, settings),
  );
  const isStale = useClockSelector((now) => isFuelPriceStale(observedAt ?? observedOn, now));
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
      {isStale && <Badge tone="warning" label="May be out of date" />}
    </Stack>
  );
}
