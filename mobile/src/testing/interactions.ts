import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control called `name`, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for the input labelled `label`, and replaces its text. */
export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
