import { renderApp, type Phone, type RunningApp } from '../../support/renderApp';

export const FIELD_LABEL = 'Text, email or link';

export async function openCheckTab(phone?: Phone): Promise<RunningApp> {
  const app = await renderApp(phone);
  await app.openTab('Check');
  return app;
}

export async function checkText(text: string, phone?: Phone): Promise<RunningApp> {
  const app = await openCheckTab(phone);
  await app.fill(FIELD_LABEL, text);
  await app.press('Check it');
  return app;
}
