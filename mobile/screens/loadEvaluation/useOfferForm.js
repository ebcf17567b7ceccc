import { createLoadOffer, createLoadOfferSchema } from '@haulworthy/domain';
import { noop, pick } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../components/form/index.js';
import { useAdapters } from '../../context/adapters.js';
import { useJobs } from '../../hooks/useJobs.js';
import { useLocalValue } from '../../hooks/useLocalValue.js';
import { useSettings } from '../../hooks/useSettings.js';

const REMEMBERED_FIELDS = ['averageSpeed', 'targetMarginPct'];

/** Holds the offer for `load`. Dialogs replace it with valid values, so typing plans no trip. */
export function useOfferForm(load) {
  const { clock } = useAdapters();
  const { settings } = useSettings();
  const { activeJob } = useJobs();
  // The name holds the unit, so that a speed is never read in another one.
  const [rememberedValues, setRememberedValues] = useLocalValue(`loadOffer-${load.distanceUnit}`);
  const [schema] = useState(() => createLoadOfferSchema(clock.getNow()));
  const form = useSchemaForm(schema, {
    ...createLoadOffer(load, { settings, activeJob, now: clock.getNow() }),
    ...rememberedValues,
  });
  const offer = useWatch({ control: form.control });

  function setOffer(nextOffer) {
    form.reset(nextOffer, { keepDefaultValues: true });
    // A failed write only means that the next evaluation starts with older values.
    setRememberedValues(pick(nextOffer, REMEMBERED_FIELDS)).catch(noop);
  }

  return { form, schema, offer, setOffer };
}
