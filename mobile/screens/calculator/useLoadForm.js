import { loadSchema } from '@haulworthy/domain';
import { noop, pick } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../components/form/index.js';
import { useLocalValue } from '../../hooks/useLocalValue.js';
import { useSettings } from '../../hooks/useSettings.js';

const UNIT_FIELDS = ['currency', 'distanceUnit', 'consumptionUnit', 'fuelUnit'];
const EMPTY_VALUES = { rate: '', loadedDist: '', deadheadDist: '', tolls: '', other: '' };

const getPriceUnit = ({ currency, fuelUnit }) => `${currency}/${fuelUnit}`;

/**
 * A form of `loadSchema`. `load` holds its cast values while they are all valid. The consumption
 * and the fuel price are remembered under their units, so neither is ever read in another unit.
 */
export function useLoadForm(initialValues) {
  const { settings } = useSettings();
  const [fuelValues = {}, setFuelValues] = useLocalValue('fuelValuesByUnit');
  const units = pick({ ...settings, ...initialValues }, UNIT_FIELDS);
  const defaultValues = {
    ...EMPTY_VALUES,
    ...units,
    consumption: fuelValues[units.consumptionUnit] ?? '',
    fuelPrice: fuelValues[getPriceUnit(units)] ?? '',
    ...initialValues,
  };
  const form = useSchemaForm(loadSchema, defaultValues, { mode: 'onChange' });
  const values = useWatch({ control: form.control });
  const load = useMemo(
    () => (loadSchema.isValidSync(values) ? loadSchema.cast(values) : undefined),
    [values],
  );

  const rememberFuelValues = useEffectEvent(({ consumption, consumptionUnit, fuelPrice }) => {
    const priceUnit = getPriceUnit(load);
    if (fuelValues[consumptionUnit] === consumption && fuelValues[priceUnit] === fuelPrice) return;
    // A failed write only means that the next calculation starts with older values.
    setFuelValues({ ...fuelValues, [consumptionUnit]: consumption, [priceUnit]: fuelPrice }).catch(
      noop,
    );
  });
  useEffect(() => {
    if (load) rememberFuelValues(load);
  }, [load]);

  return { form, load };
}
