// Chooses a new wheel's make. The defaults that came from the last make follow the new one, and
// whatever the person has changed stays.
import { useFormikContext } from 'formik';
import pickBy from 'lodash/pickBy';
import { useRef } from 'react';

import { recordToEdit } from '@/actions/editable';
import { LookupField } from '@/frames/editor/LookupField';
import { makeLookup } from '@/frames/editor/lookups';
import { useRunOnce } from '@/frames/useRunOnce';
import type { Fields } from '@/lib/entities';
import { useDatabase } from '@/state/WorkspaceProvider';

const FROM_MAKE = ['label', 'formedOn', 'shape', 'status', 'caveId'];

export function MakeField() {
  const { initialValues, setValues } = useFormikContext<Fields>();
  const database = useDatabase();
  const runOnce = useRunOnce();
  const defaults = useRef(initialValues);

  const followMake = async (makeId: string) => {
    const before = defaults.current;
    const after = await database.read((session) => recordToEdit(session, 'wheels', { makeId }));
    if (!after) return;
    defaults.current = after;
    await setValues((values) => ({
      ...values,
      ...pickBy(after, (_, field) => FROM_MAKE.includes(field) && values[field] === before[field]),
    }));
  };
  return (
    <LookupField
      name="makeId"
      lookup={makeLookup}
      onChanged={(makeId) => runOnce(() => followMake(makeId))}
    />
  );
}
