import { Alert } from 'react-native';
import type { AlertButton } from 'react-native';

import { confirmAction } from './confirmAction';

const OPTIONS = { title: 'Delete this letter?', message: 'This is final.', confirmLabel: 'Delete' };
const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();

function findButton(text: string): AlertButton | undefined {
  return alertSpy.mock.lastCall?.[2]?.find((button) => button.text === text);
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves with %s', async (label, expected) => {
  const result = confirmAction(OPTIONS);
  findButton(label)?.onPress?.();

  expect(await result).toBe(expected);
});

test('dismissing the dialog resolves with false', async () => {
  const result = confirmAction(OPTIONS);
  alertSpy.mock.lastCall?.[3]?.onDismiss?.();

  expect(await result).toBe(false);
});

test('a destructive action has the destructive button style', () => {
  void confirmAction({ ...OPTIONS, isDestructive: true });

  expect(findButton('Delete')?.style).toBe('destructive');
});
