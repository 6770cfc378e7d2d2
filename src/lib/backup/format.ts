// The backup file's identity and limits. docs/formats.md describes the format.
import { t } from '@/i18n';
import { RuleError } from '@/lib/problems';

import { byEntity, type Counts } from '../entities';

export const APP = 'cheese-log';
export const SCHEMA = 1;
export const MOST_BYTES = 16 * 1024 * 1024;

export const MOST_PARTS = 200;
export const MOST_RECORDS: Counts = {
  ...byEntity(() => 50_000),
  milkLots: 2000,
  makes: 5000,
  wheels: 20_000,
  weightRecords: 100_000,
  climateReadings: 200_000,
};

/** A file's place in a numbered set, counted from 1. */
export interface Part {
  index: number;
  of: number;
}

/** Why a file cannot be restored, with the records at fault if there are any. */
export class Refusal extends RuleError {
  constructor(
    message: string,
    readonly problems: string[] = [],
    readonly hasMore = false
  ) {
    super(message);
  }
}

const MOST_PROBLEMS = 20;

/** Gathers record problems, and stops the check as soon as there are more than can be shown. */
export class ProblemList {
  private readonly lines: string[] = [];

  add(
    { name = '', ...place }: { name?: string; entity: string; id: string; field: string },
    problem: string
  ): void {
    if (this.lines.length === MOST_PROBLEMS) this.refuseIfAny(true);
    this.lines.push(
      t(name ? 'backup.namedProblem' : 'backup.problemLine', { name, ...place, problem })
    );
  }

  refuseIfAny(hasMore = false): void {
    if (this.lines.length > 0) throw new Refusal(t('backup.refusals.records'), this.lines, hasMore);
  }
}
