import { openTool, readStorage } from './openTools';

test('copies the password that it shows', async () => {
  const app = await openTool('Password generator');

  await app.press('Copy password');

  expect(app.phone.clipboard.text).toHaveLength(16);
  expect(app.getByTestId('generated-secret')).toHaveTextContent(app.phone.clipboard.text);
});

test('does not store the password', async () => {
  const app = await openTool('Password generator');

  await app.press('Copy password');

  expect(readStorage(app.phone).join()).not.toContain(app.phone.clipboard.text);
});

test('makes another password', async () => {
  const app = await openTool('Password generator');
  await app.press('Copy password');

  await app.press('Make another');

  expect(app.getByTestId('generated-secret')).not.toHaveTextContent(app.phone.clipboard.text);
});

test.each([
  ['12', 'Shorter'],
  ['64', 'Longer'],
])('at length %s, disables %s', async (length, name) => {
  const app = await openTool('Password generator');

  await app.press(length, 'radio');

  expect(app.getByRole('button', { name })).toBeDisabled();
});

describe('with 12 digits only', () => {
  async function selectDigits() {
    const app = await openTool('Password generator');
    await app.press('12', 'radio');
    for (const name of ['Capital letters', 'Small letters', 'Symbols']) {
      await app.press(name, 'switch');
    }
    return app;
  }

  test('shows digits and rates them weak', async () => {
    const app = await selectDigits();

    expect(app.getByTestId('generated-secret')).toHaveTextContent(/^\d{12}$/);
    expect(app.getByText('Weak')).toBeOnTheScreen();
  });

  test('keeps the last character set on', async () => {
    const app = await selectDigits();

    expect(app.getByRole('switch', { name: 'Numbers' })).toBeDisabled();
  });
});

test('makes a passphrase of the chosen length', async () => {
  const app = await openTool('Password generator');
  await app.press('Passphrase', 'tab');
  await app.press('Longer');

  await app.press('Copy passphrase');

  expect(app.phone.clipboard.text.split('-')).toHaveLength(7);
});
