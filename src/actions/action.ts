// An action is something a person does to the records. Every one is run by `perform`.
import type { Session } from '@/db/database';
import type { Question } from '@/lib/questions';

export interface Outcome {
  /** What happened, as "Weighed T1-1". */
  summary: string;
  /** About values that are legal but unlikely. Nothing is kept until they have been agreed to. */
  questions?: Question[];
}

export type Action<Result extends Outcome = Outcome> = (session: Session) => Promise<Result>;
