import { screen } from '@testing-library/react-native';
import { press } from './actions.js';

/** Presses the duty status button `name`, and waits until the change is stored. */
export async function tapStatus(name) {
  await press(name);
  await screen.findByRole('radio', { name, checked: true });
}
