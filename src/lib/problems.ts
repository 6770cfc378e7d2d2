// What is wrong with a value, in plain words. Editors show it at the field; the importer lists it.
import type { z } from 'zod';

import { t } from '@/i18n';

/** Messages by field name; a field in a repeated group is named by its path, as "milk.0.fatPct". */
export type Problems = Record<string, string>;

/** The workspace refuses a change. The message is meant for the person. */
export class RuleError extends Error {
  constructor(
    message: string,
    readonly field?: string
  ) {
    super(message);
  }
}

const describe: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('problems.missing');
  }
  switch (issue.code) {
    case 'too_small':
      return t('problems.moreThan', { min: Number(issue.minimum) });
    case 'too_big':
      return t(issue.origin === 'string' ? 'problems.tooLong' : 'problems.atMost', {
        max: Number(issue.maximum),
      });
    case 'invalid_value':
      return t('problems.oneOf', { choices: issue.values.join(', ') });
    case 'invalid_format':
      return t(issue.format === 'date' ? 'problems.day' : 'problems.instant');
    case 'invalid_type':
      return t(`problems.types.${issue.expected as 'number'}`, t('problems.invalid'));
    default:
      return t('problems.invalid');
  }
};

export type Checked<Value> = { value: Value; problems?: undefined } | { problems: Problems };

export function check<Value>(schema: z.ZodType<Value>, input: unknown): Checked<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };

  // Passing an error map slows zod down, so only the failures are parsed with one.
  const problems: Problems = {};
  for (const issue of schema.safeParse(input, { error: describe }).error?.issues ?? []) {
    problems[issue.path.join('.')] ??= issue.message;
  }
  return { problems };
}

/** Throws the first problem as a RuleError. */
export function requireValid<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const checked = check(schema, input);
  if (!checked.problems) return checked.value;
  const [field, problem] = Object.entries(checked.problems)[0] ?? [];
  throw new RuleError(problem ?? t('problems.invalid'), field);
}

/** The database holds something that the app can never have written. */
export class DamageError extends Error {}

export const isDamage = (error: unknown): boolean =>
  error instanceof DamageError ||
  /disk image is malformed|file is not a database|malformed database schema|unsupported file format/.test(
    String(error)
  );

/** For a failure that no rule explains, such as a full disk. */
export function explainFailure(error: unknown): string {
  if (error instanceof RuleError) return error.message;
  if (isDamage(error)) return t('damage.failure');
  const detail = error instanceof Error ? error.message : String(error);
  // In a browser, this is all that SQLite says of full storage.
  if (/disk I\/O error/.test(detail)) return t('failures.unwritable');
  return /disk is full|no space|not enough space|quota/i.test(detail)
    ? t('failures.diskFull')
    : t('failures.unexpected', { detail });
}
