import type * as z from 'zod/v3';
import { findInconsistencies, type Inconsistency } from './consistency';
import { fieldOf } from './fieldOf';
import { BANK_FORMAT } from './limits';
import { bankSchema, type Bank } from './schema';

interface BankProblem {
  path: PropertyKey[];
  /** The path for people, with ids for indexes: `questions["use-report"].options`. */
  place: string;
  cause: string;
}

type BankVerdict =
  | { kind: 'valid'; bank: Bank }
  | { kind: 'invalid'; problems: BankProblem[] }
  | { kind: 'newerFormat' };

/** What a bank is held to: field by field, and then as a whole. */
export interface BankRules {
  schema: z.ZodType<Bank, z.ZodTypeDef, unknown>;
  findFaults(bank: Bank): Inconsistency[];
}

const INSTALL_RULES: BankRules = { schema: bankSchema, findFaults: findInconsistencies };

function describePlace(file: unknown, path: PropertyKey[]): string {
  let value = file;
  let place = '';
  for (const key of path) {
    value = fieldOf(value, key);
    place +=
      typeof key === 'number'
        ? `[${JSON.stringify(fieldOf(value, 'id') || key)}]`
        : `.${String(key)}`;
  }
  return place.slice(1) || 'the file';
}

function refuse(file: unknown, faults: Inconsistency[]): BankVerdict {
  return {
    kind: 'invalid',
    problems: faults.map(({ path, message }) => ({
      path,
      place: describePlace(file, path),
      cause: message,
    })),
  };
}

/** To flag a question as retired is the same as to leave it out. */
function withoutRetired(file: unknown): unknown {
  const questions = fieldOf(file, 'questions');
  return Array.isArray(questions)
    ? {
        ...(file as object),
        questions: questions.filter(each => fieldOf(each, 'retired') !== true),
      }
    : file;
}

export function validateBank(input: unknown, rules = INSTALL_RULES): BankVerdict {
  const file = withoutRetired(input);
  const format = fieldOf(file, 'format');
  if (typeof format === 'number' && format > BANK_FORMAT) {
    return { kind: 'newerFormat' };
  }
  const parsed = rules.schema.safeParse(file);
  if (!parsed.success) {
    return refuse(file, parsed.error.issues);
  }
  const faults = rules.findFaults(parsed.data);
  return faults.length > 0 ? refuse(file, faults) : { kind: 'valid', bank: parsed.data };
}

export function validateBankText(text: string, rules = INSTALL_RULES): BankVerdict {
  let file: unknown;
  try {
    // trim() also drops a byte order mark.
    file = JSON.parse(text.trim());
  } catch (error) {
    return refuse(null, [{ path: [], message: `is not JSON (${String(error)})` }]);
  }
  return validateBank(file, rules);
}
