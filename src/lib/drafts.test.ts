import { resumeNew } from './drafts';

test('a new wheel’s draft stays with its make, and takes that make’s next label', () => {
  const base = {
    id: 'old',
    makeId: 'gouda',
    label: 'G1-1',
    formedOn: '2026-12-19',
    originalMassG: '',
  };
  const values = { ...base, originalMassG: '1400' };
  const resumed = (blank) =>
    resumeNew(
      { startedOn: '2027-01-06', base, values },
      { ...base, id: 'new', ...blank },
      'wheels'
    );
  expect(resumed({ makeId: 'brie', label: 'B1-1', formedOn: '2027-01-07' })).toEqual({
    ...values,
    id: 'new',
  });
  expect(resumed({ label: 'G1-2' })).toEqual({ ...values, id: 'new', label: 'G1-2' });
});
