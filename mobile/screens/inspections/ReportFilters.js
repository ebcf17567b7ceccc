import { formatDate, toVehicleOptions } from '@haulworthy/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { DateBox, SelectBox } from '../../components/form/index.js';
import { Dialog } from '../../components/modal/Dialog.js';
import { Button, ListRow } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';

const ALL_VEHICLES_OPTION = { value: 'all', label: 'All vehicles' };

/** `filters` is `{ vehicleId, from, to }`, each optional. */
export function ReportFilters({ filters, onChange }) {
  const { vehicleId, from, to } = filters;
  const { settings } = useSettings();
  const { allVehicles, findVehicle } = useVehicles();
  const [isOpen, setIsOpen] = useState(false);
  const setFilter = (name, value) => onChange({ ...filters, [name]: value });
  const dateTexts = compact([
    from && `From ${formatDate(from, settings)}`,
    to && `To ${formatDate(to, settings)}`,
  ]);
  return (
    <>
      <ListRow
        title={findVehicle(vehicleId)?.reg ?? ALL_VEHICLES_OPTION.label}
        subtitle={dateTexts.join(' · ') || 'Any date'}
        trailing={
          <Button
            label="Filter"
            icon="options-outline"
            variant="secondary"
            onPress={() => setIsOpen(true)}
          />
        }
      />
      {isOpen && (
        <Dialog title="Filter reports" onClose={() => setIsOpen(false)}>
          <SelectBox
            label="Vehicle"
            options={[ALL_VEHICLES_OPTION, ...toVehicleOptions(allVehicles)]}
            value={vehicleId ?? ALL_VEHICLES_OPTION.value}
            onChange={(value) => setFilter('vehicleId', findVehicle(value)?.id)}
          />
          <DateBox
            label="From"
            isClearable
            value={from}
            onChange={(date) => setFilter('from', date)}
          />
          <DateBox
            label="To"
            isClearable
            value={to}
            error={from && to && to < from ? 'This is before the From date.' : undefined}
            onChange={(date) => setFilter('to', date)}
          />
          <Button label="Show reports" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
