// What a person does on a screen. Controls are found by their accessible name or their text.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const backPressListeners = new Set();
BackHandler.addEventListener = (_type, listener) => {
  backPressListeners.add(listener);
  return { remove: () => backPressListeners.delete(listener) };
};

const CONTROL_ROLES = /^(button|radio|checkbox|tab|link|menuitem)$/;

/** Waits for an enabled control named `name`. The last match is in the topmost dialog. */
export async function findControl(name, container = screen) {
  return (await container.findAllByRole(CONTROL_ROLES, { name, disabled: false, busy: false })).at(
    -1,
  );
}

// The handler's promise is not awaited, because it can be waiting for a later press in a dialog.
const pressElement = (element) =>
  act(async () => {
    fireEvent.press(element);
  });

/** `container` is `screen` or a result of `within`. */
export async function press(name, container) {
  const control = await findControl(name, container);
  await pressElement(control);
}

export async function fill(label, text) {
  const input = await waitFor(() => {
    const inputs = screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput');
    if (inputs.length === 0) throw new Error(`No text input has the label "${label}".`);
    return inputs.at(-1);
  });
  await act(async () => fireEvent.changeText(input, text));
}

export async function selectOption(label, optionLabel) {
  const dropdown = await screen.findByRole('combobox', { name: label });
  fireEvent(dropdown, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  const option = await screen.findByRole('menuitem', { name: optionLabel });
  await pressElement(option);
}

/** Picks "2027-01-31" or "18:45". A DateTimeField's buttons are "<label> date" and "<label> time". */
export async function pickDate(label, value) {
  await press(label);
  await fill('Picked value', value);
  await press('Done');
}

/** Presses the system back button. */
export const goBack = () =>
  act(async () => [...backPressListeners].reverse().some((listener) => listener()));
