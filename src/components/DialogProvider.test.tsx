import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../locales/i18n';
import { DialogProvider, useDialog } from './DialogProvider';

const QUESTION = { title: 'Delete this?', confirmLabel: 'Delete' };

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <DialogProvider>{children}</DialogProvider>
    </I18nextProvider>
  );
}

function renderDialogs() {
  return renderHook(useDialog, { wrapper: Providers }).result.current;
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (name, expected) => {
  const dialogs = renderDialogs();
  const onAnswer = jest.fn();
  act(() => void dialogs.confirm(QUESTION).then(onAnswer));

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test('a second dialog waits until the first has closed', async () => {
  const dialogs = renderDialogs();
  act(() => void dialogs.confirm(QUESTION));
  act(() => void dialogs.showMessage({ title: 'Saved' }));
  expect(screen.queryByText('Saved')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
