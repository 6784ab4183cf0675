import { foldNoteDrafts } from './fold-note-drafts';

function createConflict(notes, changes = {}) {
  return { id: notes, rowId: 'job', reason: 'overwritten', losingValues: { notes }, ...changes };
}

test('keeps the longest of a run of autosaves', () => {
  const conflicts = ['Gate code', 'Gate code 4417', 'Gate'].map((notes) => createConflict(notes));

  expect(foldNoteDrafts(conflicts)).toMatchObject([
    { id: 'Gate code 4417', draftIds: ['Gate code', 'Gate'] },
  ]);
});

test('folds text that was typed into the middle', () => {
  const conflicts = ['Order screws', 'Order 200 screws'].map((notes) => createConflict(notes));

  expect(foldNoteDrafts(conflicts)).toMatchObject([{ id: 'Order 200 screws' }]);
});

test.each([
  ['has text that the other lacks', createConflict('Gate code 1')],
  ['belongs to another job', createConflict('Gate', { rowId: 'other job' })],
  ['holds another field too', createConflict('Gate', { losingValues: { notes: 'Gate', name: 'Deck' } })],
  ['comes from a delete', createConflict('Gate', { reason: 'deleted' })],
  ['erased the notes', createConflict('')],
])('keeps a conflict that %s', (_description, conflict) => {
  expect(foldNoteDrafts([conflict, createConflict('Gate code 4417')])).toHaveLength(2);
});
