import { isTruck } from '@haulworthy/domain';
import { upperFirst } from 'es-toolkit';
import { TextField } from '../../components/form/index.js';
import { useSettings } from '../../hooks/useSettings.js';

const HEIGHT_HINTS = {
  UK_EU: 'With its load, such as 4.2 m or 13 ft 9.',
  US: 'With its load, such as 13 ft 6.',
};

export function RegistrationField({ type }) {
  const { terms } = useSettings();
  return (
    <TextField
      name="reg"
      label={isTruck({ type }) ? upperFirst(terms.registration) : 'Trailer number'}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

export function HeightField({ hint }) {
  const { settings, terms } = useSettings();
  return (
    <TextField
      name="heightM"
      label={upperFirst(terms.travellingHeight)}
      hint={hint ?? HEIGHT_HINTS[settings.region]}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
