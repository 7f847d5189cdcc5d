import { responsePackCollection } from '../../../src/features/breaches/responsePack';

test('merging two versions of a response pack keeps the ticks and the letter of both', () => {
  const ids = { id: 'alert-1', emailId: 'email-1' };
  const newer = { ...ids, doneAdviceIds: ['twoStep'] };
  const older = { ...ids, doneAdviceIds: ['emailPassword', 'twoStep'], letterText: 'Dear Sir' };

  expect(responsePackCollection.mergeConflict?.(newer, older)).toEqual({
    ...ids,
    doneAdviceIds: ['twoStep', 'emailPassword'],
    letterText: 'Dear Sir',
  });
});
