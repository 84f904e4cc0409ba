// What bank:build and bank:publish both ask of a bank by itself. The app asks less, since it must
// go on installing whatever has been published.
import { PNG } from 'pngjs';
import * as z from 'zod/v3';
import {
  faultIf,
  findInconsistencies,
  type Inconsistency,
} from '../../src/domain/bank/consistency';
import { BANK_LIMITS } from '../../src/domain/bank/limits';
import { bankSchema, questionSchema, type Bank, type Wording } from '../../src/domain/bank/schema';
import { validateBankText, type BankRules } from '../../src/domain/bank/validate';
import { areAlike, describeBadCharacter } from '../characters';

const DATA_URL = /^data:image\/([^;]+);base64,([A-Za-z\d+/]+={0,2})$/;

const releaseQuestionSchema = questionSchema.extend({
  // It travels in the file so that bank:publish sees what bank:build saw. The app skips it.
  rewordedFrom: z
    .array(z.string())
    .nullish()
    .transform(texts => (texts?.length ? texts : undefined)),
});

const releaseSchema = bankSchema.extend({
  questions: z
    .array(releaseQuestionSchema)
    .max(BANK_LIMITS.questions, `are more than ${BANK_LIMITS.questions}`),
});

export type ReleaseQuestion = z.output<typeof releaseQuestionSchema>;
export type ReleaseBank = z.output<typeof releaseSchema>;

function repeatedOptions({ options }: Wording, path: PropertyKey[]): Inconsistency[] {
  return options.flatMap((option, index) => {
    const first = options.findIndex(other => areAlike(other, option));
    return faultIf(first < index, [...path, 'options', index], `repeats #${first + 1}`);
  });
}

function questionFaults({ questions, images }: Bank): Inconsistency[] {
  return questions.flatMap((question, index) => {
    const { examWording, imageUrl } = question;
    const path = ['questions', index];
    const lacksImage = imageUrl !== null && !Object.hasOwn(images, imageUrl);
    return [
      ...repeatedOptions(question, path),
      ...(examWording ? repeatedOptions(examWording, [...path, 'examWording']) : []),
      ...faultIf(lacksImage, [...path, 'imageUrl'], `"${imageUrl}" is not among the images`),
    ];
  });
}

function isWholePng(base64: string): boolean {
  try {
    PNG.sync.read(Buffer.from(base64, 'base64'));
    return true;
  } catch {
    return false;
  }
}

function imageFaults({ images }: Bank): Inconsistency[] {
  return Object.entries(images).flatMap(([key, dataUrl]) => {
    const path = ['images', key];
    const [, type, base64] = DATA_URL.exec(dataUrl) ?? [];
    return base64
      ? faultIf(
          type?.toLowerCase() === 'png' && !isWholePng(base64),
          path,
          'is not a PNG, or is cut short or damaged',
        )
      : [{ path, message: 'is empty, or is not well-formed base64' }];
  });
}

function badCharacters(value: unknown, path: PropertyKey[] = []): Inconsistency[] {
  if (typeof value === 'string') {
    const message = describeBadCharacter(value);
    return message ? [{ path, message }] : [];
  }
  const parts = Array.isArray(value) ? [...value.entries()] : Object.entries(value ?? {});
  return parts.flatMap(([key, part]) => badCharacters(part, [...path, key]));
}

export const RELEASE_RULES = {
  schema: releaseSchema,
  findFaults: (bank: Bank): Inconsistency[] => [
    ...findInconsistencies(bank),
    ...questionFaults(bank),
    ...imageFaults(bank),
    ...badCharacters({ ...bank, images: null }),
  ],
} satisfies BankRules;

/** Reads an earlier version, which today's checks do not bind. Nothing if it cannot be read. */
export function readPastBank(text: string): ReleaseBank | undefined {
  const verdict = validateBankText(text, { schema: releaseSchema, findFaults: () => [] });
  return verdict.kind === 'valid' ? verdict.bank : undefined;
}

/** The bank without the maintainer's notes. */
export function asInstalled(bank: ReleaseBank): Bank {
  return bankSchema.parse(bank);
}
