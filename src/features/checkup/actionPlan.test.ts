import {
  EMPTY_RESPONSES,
  createBreachAlert,
  createCheckupInput,
  createResponses,
  NOW,
  SECURE_DEVICE,
} from '../../../test/fixtures/checkup';
import { evaluateCheckup } from './checkup';
import { applyAnswer, applyCompletion } from './responses';
import type { CheckupInput } from './types';

function evaluate(overrides: Partial<CheckupInput>) {
  return evaluateCheckup(createCheckupInput(overrides), NOW);
}

function listActionIds(overrides: Partial<CheckupInput>) {
  return evaluate(overrides).openActions.map((action) => action.id);
}

test('the area with the fewest points comes first', () => {
  const responses = createResponses({
    emailPassword: 'no',
    mobileAccountPassword: 'no',
    voicemailPin: 'no',
    simPin: 'no',
  });
  expect(listActionIds({ responses })).toEqual([
    'mobileAccountPassword',
    'voicemailPin',
    'simPin',
    'emailPassword',
  ]);
});

test('areas with equal points follow their weight', () => {
  const responses = createResponses({
    personalDetails: 'no',
    simPin: 'no',
    automaticUpdates: 'no',
    twoStepEmail: 'no',
    emailPassword: 'no',
  });
  expect(listActionIds({ responses })).toEqual([
    'emailPassword',
    'twoStepEmail',
    'automaticUpdates',
    'simPin',
    'personalDetails',
  ]);
});

test('each unhandled alert is an action, in the order given', () => {
  const alerts = [createBreachAlert({ id: 'urgent' }), createBreachAlert({ id: 'minor' })];
  expect(listActionIds({ alerts })).toEqual(['urgent', 'minor']);
});

test('a handled alert is not an action', () => {
  expect(listActionIds({ alerts: [createBreachAlert({ isHandled: true })] })).toEqual([]);
});

test('an unfinished area adds no action ahead of an alert', () => {
  const responses = applyAnswer(EMPTY_RESPONSES, 'simPin', 'no', NOW);
  expect(listActionIds({ responses, alerts: [createBreachAlert()] })).toEqual(['alert-1']);
});

test('checking an email is an action until one has been checked', () => {
  expect(listActionIds({ hasCheckedEmail: false })).toEqual(['checkEmail']);
});

test('only the social apps in use get an action', () => {
  const responses = createResponses({ socialPrivacy: 'no' });
  expect(listActionIds({ responses })).toEqual(['facebook', 'whatsapp']);
});

test('a question that does not apply adds no action', () => {
  expect(listActionIds({ responses: createResponses({ simPin: 'notApplicable' }) })).toEqual([]);
});

test('an unsupported OS adds an action', () => {
  expect(listActionIds({ device: { ...SECURE_DEVICE, osMajorVersion: 16 } })).toEqual([
    'upgradeOs',
  ]);
});

test('a missing screen lock is one action when the answer agrees', () => {
  const device = { ...SECURE_DEVICE, hasScreenLock: false };
  const responses = createResponses({ screenLock: 'no' });
  expect(listActionIds({ device, responses })).toEqual(['screenLock']);
});

test('a missing screen lock reopens a completed action', () => {
  const device = { ...SECURE_DEVICE, hasScreenLock: false };
  const responses = applyCompletion(createResponses({ screenLock: 'no' }), 'screenLock', NOW);
  expect(evaluate({ device, responses })).toMatchObject({
    openActions: [{ id: 'screenLock', isAutomatic: true }],
    doneActions: [],
  });
});

test('a completed action moves to the done list', () => {
  const responses = applyCompletion(createResponses({ simPin: 'no' }), 'simPin', NOW);
  expect(evaluate({ responses })).toMatchObject({
    openActions: [],
    doneActions: [{ id: 'simPin' }],
  });
});
