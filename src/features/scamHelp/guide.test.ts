import { SUPPORT_CONTACT_IDS } from '../../content/scamHelp/contacts';
import { SITUATIONS } from '../../content/scamHelp/guideSteps';
import { listContacts, listGuideSteps, listRightsTopicIds, toggleSituation } from './guide';

function listStepIds(...parameters: Parameters<typeof listGuideSteps>): string[] {
  return listGuideSteps(...parameters).map(({ id }) => id);
}

test('orders urgent steps, reporting and rights before any question is answered', () => {
  expect(listStepIds([], 'england')).toEqual([
    'stopContact',
    'tellBank',
    'keepEvidence',
    'reportToReportFraud',
    'reportMessage',
    'readRights',
    'expectRecoveryScams',
  ]);
});

test.each([
  ['scotland', ['reportToPoliceScotland']],
  ['northernIreland', ['reportToReportFraud']],
  [null, ['reportToReportFraud', 'reportToPoliceScotland']],
] as const)('gives region %s its reporting route', (region, expectedIds) => {
  expect(listStepIds(['transfer'], region).filter((id) => id.startsWith('reportTo'))).toEqual(
    expectedIds,
  );
});

test.each(SITUATIONS)('has a step of its own for situation %s', (situation) => {
  const defaultIds = listStepIds([], 'england');

  expect(listStepIds([situation], 'england').filter((id) => !defaultIds.includes(id))).not.toEqual(
    [],
  );
});

test('lists only the support lines that serve Scotland', () => {
  expect(listContacts(SUPPORT_CONTACT_IDS, 'scotland').map(({ name }) => name)).toEqual([
    'Victim Support Scotland',
    'Samaritans',
    'Advice Direct Scotland',
  ]);
});

test('offers only the rights that fit the situation', () => {
  expect(listRightsTopicIds(['card'])).toEqual(['card', 'complaint']);
});

test('choosing a loss clears "only clicked"', () => {
  expect(toggleSituation(['clickedOnly'], 'card')).toEqual(['card']);
});
