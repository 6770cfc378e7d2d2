// An action is something a person does to the records. Every one is run by `perform`.
import type { Database, Session } from '@/db/database';
import type { Question } from '@/lib/questions';

export interface Outcome {
  /** About values that are legal but unlikely. Nothing is kept until they have been agreed to. */
  questions?: Question[];
}

export type Action<Result extends Outcome = Outcome> = (session: Session) => Promise<Result>;

export class UnansweredError extends Error {
  constructor(readonly questions: Question[]) {
    super(questions.join(' '));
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
