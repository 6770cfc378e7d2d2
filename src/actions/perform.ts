// The one way in which an action reaches the database.
import map from 'lodash/map';
import uniq from 'lodash/uniq';

import { Database } from '@/db/database';
import type { Question } from '@/lib/questions';

import type { Action, Outcome } from './action';

export class UnansweredError extends Error {
  constructor(readonly questions: Question[]) {
    super(uniq(map(questions, 'message')).join('\n\n'));
  }
}

/**
 * Runs the action as one transaction, and gives its outcome with every row that it changed. If it
 * raises questions it is rolled back, to be performed again once they are agreed to.
 */
export const perform = <Result extends Outcome>(
  database: Database,
  action: Action<Result>,
  { isAgreed = false } = {}
) =>
  database.changeRecords(async (session) => {
    const outcome = await action(session);
    if (outcome.questions?.length && !isAgreed) throw new UnansweredError(outcome.questions);
    return outcome;
  });
