import { buildStoredLetter } from '../../../test/fixtures/scamHelp';
import { mergeIncidents, mergeLetters } from './merge';
import { createIncident } from './records';

test('keeps the ticks of both versions of an incident', () => {
  const incident = createIncident('incident-1', new Date(0));

  const merged = mergeIncidents(
    { ...incident, completedStepIds: ['tellBank'] },
    { ...incident, completedStepIds: ['stopContact', 'tellBank'] },
  );

  expect(merged.completedStepIds).toEqual(['tellBank', 'stopContact']);
});

test('keeps the edits of both versions of a letter', () => {
  const merged = mergeLetters(
    buildStoredLetter('chargeback', { editedBody: 'Newer' }),
    buildStoredLetter('chargeback', { editedBody: 'Older' }),
  );

  expect(merged.editedBody).toMatch(/^Newer[\s-]+Older$/);
});

test('keeps the version of a letter that was sent', () => {
  const sentLetter = buildStoredLetter('chargeback', {
    generatedBody: 'Sent',
    sentOn: '2027-01-11',
  });

  expect(mergeLetters(buildStoredLetter('chargeback'), sentLetter)).toEqual(sentLetter);
});
