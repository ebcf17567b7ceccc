import { loadSchema } from '@haulworthy/domain';
import { isEqual, noop, pick } from 'es-toolkit';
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

  // Values that came with the form, such as those of an old cost sheet, are not remembered.
  const rememberFuelValues = useEffectEvent(({ consumption, consumptionUnit, fuelPrice }) => {
    const nextFuelValues = { ...fuelValues };
    if (consumption !== initialValues?.consumption) nextFuelValues[consumptionUnit] = consumption;
    if (fuelPrice !== initialValues?.fuelPrice) nextFuelValues[getPriceUnit(load)] = fuelPrice;
    // A failed write only means that the next calculation starts with older values.
    if (!isEqual(nextFuelValues, fuelValues)) setFuelValues(nextFuelValues).catch(noop);
  });
  useEffect(() => {
    if (load) rememberFuelValues(load);
  }, [load]);

  return { form, load };
}
