import { JOB_SITE_LABELS } from '@haulworthy/domain';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/form/index.js';
import { ZonedTimeFields } from '../../components/form/ZonedTimeFields.js';
import { Button, Stack } from '../../components/ui/index.js';

/** The name of `site` (pickup or drop), and its optional appointment. */
export function SiteFields({ site }) {
  const { getValues } = useFormContext();
  const [showsAppointment, setShowsAppointment] = useState(Boolean(getValues(`${site}At`)));
  const label = JOB_SITE_LABELS[site];
  return (
    <Stack gap={showsAppointment ? 'md' : 'none'}>
      <TextField name={site} label={label} autoCapitalize="words" />
      {showsAppointment ? (
        <ZonedTimeFields
          name={`${site}At`}
          label={`${label} appointment`}
          timeZoneName={`${site}TimeZone`}
          timeZoneLabel={`${label} time zone`}
        />
      ) : (
        <Button
          label={`Add ${site} appointment`}
          icon="add"
          variant="text"
          onPress={() => setShowsAppointment(true)}
          style={styles.addButton}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
