import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview with the verbs of the screen tests' `renderApp`. */
export function createPageDriver(page: Page) {
  /** Screens lower in the stack stay in the document, so the last visible match is the front one. */
  function getFront(locator: Locator): Locator {
    return locator.filter({ visible: true }).last();
  }

  /** Presses the control whose name is `name`, or else starts with it. */
  async function press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    const prefix =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`)
        : name;
    const prefixMatch = getFront(page.getByRole(role, { name: prefix }));
    await prefixMatch.waitFor();
    const exactMatch = getFront(page.getByRole(role, { name, exact: true }));
    await ((await exactMatch.count()) > 0 ? exactMatch : prefixMatch).click();
  }

  async function fill(label: string | RegExp, text: string): Promise<void> {
    await getFront(page.getByRole('textbox', { name: label, exact: true })).fill(text);
  }

  return {
    page,
    press,
    fill,
    openTab: (name: string) => press(name, 'tab'),
    waitForText: (text: string | RegExp) => getFront(page.getByText(text)).waitFor(),

    async pickDate(label: string, value: string): Promise<void> {
      await press(`${label},`);
      await fill('Stand-in picker', value);
      await press('Done');
    },
  };
}

export type PageDriver = ReturnType<typeof createPageDriver>;
