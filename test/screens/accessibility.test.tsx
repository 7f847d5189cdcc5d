import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createSampleHousehold } from '../../dev/sampleHousehold';
import { SAMPLE_HOUSEHOLD_KEYS } from '../../dev/sampleLogin';
import type { ArrowKind } from '../../src/components/Arrow';
import { Dialog } from '../../src/components/Dialog';
import { Sheet } from '../../src/components/Sheet';
import { SkeletonRows } from '../../src/components/Skeleton';
import { QUESTION_IDS } from '../../src/content/checkup/questions';
import { answerCollection } from '../../src/features/checkup/collections';
import {
  estateEntryCollection,
  trustedContactCollection,
} from '../../src/features/estate/collections';
import {
  callCollection,
  caseCollection,
  incidentCollection,
} from '../../src/features/scamHelp/collections';
import { createIncident } from '../../src/features/scamHelp/records';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { RecoveryScreen } from '../../src/screens/home/RecoveryScreen';
import { putRecord } from '../../src/storage/changes';
import { buildCall, buildCase, CASE_ID, COMPLETE_DETAILS } from '../fixtures/scamHelp';
import { buildContact, buildEstateEntry, buildVaultItem, storeVaultItems } from '../fixtures/tools';
import { getOverview } from '../support/breachSetup';
import {
  countStrayArrows,
  findLabelFault,
  getArrow,
  getControls,
  getName,
  isRow,
} from '../support/controls';
import { createPhone, openDatabase, renderApp, storeSession } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const TEST_TIMEOUT_MS = 600_000;
const TAB_PARAMS = [
  { screen: 'Home' },
  { screen: 'Checkup' },
  { screen: 'Check', params: { segment: 'message' } },
  { screen: 'Check', params: { segment: 'firm' } },
  { screen: 'Check', params: { segment: 'breach' } },
  { screen: 'ScamHelp' },
  { screen: 'Tools' },
];

const getServer = setUpServer();

// Jest's default is 200% text, at which tiles become rows.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

/** Returns the sample organiser's phone, with a check-up, a case, a vault item and an estate list. */
async function createSamplePhone() {
  const server = getServer();
  const account = await createSampleHousehold(server.console, server.apiUrl);
  const phone = createPhone(server);
  await storeSession(phone, account);
  await phone.secureStore.setItem('householdKeys', SAMPLE_HOUSEHOLD_KEYS);
  const now = phone.clock.getNow();
  const database = await openDatabase(phone);
  await storeVaultItems(database, phone.secureStore, [buildVaultItem()]);
  await database.write([
    putRecord(incidentCollection, createIncident('incident-1', now)),
    putRecord(caseCollection, buildCase(COMPLETE_DETAILS)),
    putRecord(callCollection, buildCall()),
    putRecord(trustedContactCollection, buildContact()),
    putRecord(estateEntryCollection, buildEstateEntry()),
    ...QUESTION_IDS.map((questionId) =>
      putRecord(answerCollection, {
        id: `own/${questionId}`,
        profileId: 'own',
        questionId,
        choice: 'no',
        answeredAt: now.toISOString(),
      }),
    ),
  ]);
  return { phone, overview: await getOverview(account) };
}

/** Returns every tab and stack route, so a new screen is audited once it is registered. */
function listRoutes(routeNames: string[], overview: Awaited<ReturnType<typeof getOverview>>) {
  // Each screen reads the parameters that it declares, and ignores the rest.
  const params = {
    profileId: 'own',
    emailId: overview.profiles[0].emails[0].id,
    alertId: overview.alerts[0].id,
    email: 'new@example.com',
    area: 'passwords',
    promptIds: QUESTION_IDS,
    guideId: 'emailPassword',
    incidentId: 'incident-1',
    caseId: CASE_ID,
    topicId: 'transfer',
    section: 'events',
    filter: 'all',
    ruleId: 'appClaim',
    kind: 'authorisedTransfer',
    contactId: 'alex',
    text: 'Your parcel is waiting. Pay the fee at https://parcel-fee.example.com',
    query: 'Northgate',
    firm: { name: 'Northgate' },
    request: { domain: 'example.com' },
  };
  const member = overview.subscription?.seats.find(({ role }) => role === 'member');
  return routeNames.flatMap((name) => {
    if (name === 'Tabs') {
      return TAB_PARAMS.map((tabParams) => ({ name, params: tabParams }));
    }
    const profileId = name === 'HouseholdMember' ? member?.profileId : params.profileId;
    return { name, params: { ...params, profileId } };
  });
}

async function launchSampleApp() {
  const { phone, overview } = await createSamplePhone();
  const openStore = jest.spyOn(phone.billing, 'openSubscriptionSettings');
  const app = await renderApp(phone);
  await app.findByText('Watch is active');
  const navigation = app.UNSAFE_getByType(HomeScreen).props.navigation.getParent();
  const routes = listRoutes(navigation.getState().routeNames, overview);

  async function openRoute(route: (typeof routes)[number]): Promise<void> {
    // A navigator applies each params object only once.
    await act(async () => navigation.reset({ routes: [structuredClone(route)] }));
    await waitFor(() => expect(app.UNSAFE_queryAllByType(SkeletonRows)).toHaveLength(0));
    if (app.UNSAFE_queryByType(RecoveryScreen)) {
      throw new Error(`route ${route.name} crashed: listRoutes may lack one of its params`);
    }
  }

  function getLocation(): string {
    const { key, state } = navigation.getState().routes.at(-1);
    return `${key}/${state?.index ?? 0}`;
  }

  /** Counts the times that a link, the store or the share sheet opened. A call has no arrow. */
  function countExits(): number {
    const { sharedFiles, sharedPdfs, sharedTexts } = phone.documents;
    const urls = phone.links.openedUrls.filter((url) => !url.startsWith('tel:'));
    return [urls, openStore.mock.calls, sharedFiles, sharedPdfs, sharedTexts].flat().length;
  }

  /** Presses `row`, and returns the arrow that suits what happens. */
  async function pressRow(row: Parameters<typeof getArrow>[0]): Promise<ArrowKind> {
    const location = getLocation();
    const exitCount = countExits();
    const requestCount = phone.requests.length;
    function getOutcome(): ArrowKind {
      const isSheetOpen = app.UNSAFE_queryAllByType(Sheet).some(({ props }) => props.isOpen);
      if (isSheetOpen || getLocation() !== location) {
        return 'chevron';
      }
      return countExits() > exitCount ? 'external' : 'none';
    }

    const hasArrow = getArrow(row) !== 'none';
    await act(async () => void fireEvent.press(row));
    if (hasArrow && phone.requests.length > requestCount) {
      // The caller reports a row that never opens anything.
      await waitFor(() => expect(getOutcome()).not.toBe('none')).catch(() => undefined);
    }
    const outcome = getOutcome();
    await act(async () => app.UNSAFE_queryByType(Dialog)?.props.onDismiss());
    return outcome;
  }

  return { routes, openRoute, pressRow };
}

function describeRoute({ name, params }): string {
  return name === 'Tabs' ? `${params.screen} tab` : name;
}

test(
  'every control has a role and a label, and a screen reader can reach it',
  async () => {
    const { routes, openRoute } = await launchSampleApp();
    const faults: string[] = [];

    for (const route of routes) {
      await openRoute(route);
      for (const control of getControls()) {
        const fault = findLabelFault(control);
        if (fault) {
          faults.push(`${describeRoute(route)}: "${getName(control)}" ${fault}`);
        }
      }
    }

    expect(faults).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);

test(
  'a row has a chevron if it opens content, an open arrow if it leaves the app, and otherwise none',
  async () => {
    const { routes, openRoute, pressRow } = await launchSampleApp();
    const faults: string[] = [];
    const pressedNames = new Set<string>();
    const findNextRow = () =>
      getControls().find((control) => isRow(control) && !pressedNames.has(getName(control)));

    for (const route of routes) {
      await openRoute(route);
      if (countStrayArrows() > 0) {
        faults.push(`${describeRoute(route)}: an arrow is outside any control`);
      }
      for (let row = findNextRow(); row; row = findNextRow()) {
        const name = getName(row);
        const arrow = getArrow(row);
        pressedNames.add(name);
        const expectedArrow = await pressRow(row);
        if (arrow !== expectedArrow) {
          faults.push(`${describeRoute(route)}: "${name}" has ${arrow}, not ${expectedArrow}`);
        }
        if (expectedArrow === 'chevron') {
          await openRoute(route);
        }
      }
    }

    expect(faults).toEqual([]);
    expect(pressedNames.size).toBeGreaterThan(routes.length);
  },
  TEST_TIMEOUT_MS,
);
