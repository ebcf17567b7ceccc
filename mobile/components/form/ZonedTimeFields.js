import { listTimeZoneOptions, toDateTime, toInstant } from '@haulworthy/domain';
import { useController } from 'react-hook-form';
import { useSettings } from '../../hooks/useSettings.js';
import { DateTimeField } from './DateField.js';
import { SelectBox } from './SelectField.js';

/** An optional instant in the field `name`, picked in the zone that the field `timeZoneName` holds. */
export function ZonedTimeFields({ name, label, hint, timeZoneName, timeZoneLabel }) {
  const { region } = useSettings().settings;
  const { value: instant, onChange: setInstant } = useController({ name }).field;
  const { value: timeZone, onChange: setTimeZone } = useController({ name: timeZoneName }).field;

  // The driver copies a local time from the paperwork, so another zone keeps the time as shown.
  function changeTimeZone(nextTimeZone) {
    setTimeZone(nextTimeZone);
    if (!instant) return;
    const localTime = toDateTime(instant, timeZone).setZone(nextTimeZone, { keepLocalTime: true });
    setInstant(toInstant(localTime.toMillis()));
  }

  return (
    <>
      <DateTimeField name={name} label={label} hint={hint} timeZone={timeZone} isClearable />
      <SelectBox
        label={timeZoneLabel}
        options={listTimeZoneOptions(region, timeZone)}
        value={timeZone}
        onChange={changeTimeZone}
      />
    </>
  );
}
