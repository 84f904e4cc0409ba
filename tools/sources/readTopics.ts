import type * as z from 'zod';
import type { Provision, Topic, Wording } from '../../src/domain/bank/schema';
import type { ReleaseQuestion } from '../releasing/releaseRules';
import type { Importable, Sourced } from './source';
import type { SourceFolder } from './sourceFolder';
import { questionSource, topicSource } from './sourceSchema';

const TOPIC_FILE = /^\d+-([a-z\d-]+)$/;

export type SourceQuestion = Importable<ReleaseQuestion> & {
  examWording: Importable<Wording> | null;
};

export interface Topics {
  topics: Sourced<Topic>[];
  questions: Sourced<SourceQuestion>[];
}

type QuestionSource = z.output<typeof questionSource>;

function toWording({
  text,
  options,
  fixedOrder,
  imported,
}: NonNullable<QuestionSource['examWording']>): Importable<Wording> {
  return {
    text,
    options: options.map(option => option.text),
    correctIndex: options.findIndex(option => option.isRight),
    fixedOrder,
    imported,
  };
}

function toQuestion(
  { image, provision, examWording, terms, ...fields }: QuestionSource,
  number: number,
  topic: Topic,
  provisions: Provision[],
): SourceQuestion {
  return {
    ...fields,
    ...toWording(fields),
    categoryId: topic.categoryId,
    topicId: topic.id,
    number,
    imageUrl: image,
    examWording: examWording && toWording(examWording),
    termIds: terms,
    provisionId: provision,
    lawRefId: provisions.find(({ id }) => id === provision)?.lawDocId ?? null,
  };
}

export function readTopics(folder: SourceFolder, provisions: Provision[]): Topics {
  const topics: Sourced<Topic>[] = [];
  const questions: Sourced<SourceQuestion>[] = [];
  for (const [stem, name] of folder.yamlFiles(folder.list('topics'))) {
    const id = TOPIC_FILE.exec(stem)?.[1];
    if (!id) {
      folder.report(name, 'must be named like 01-topic-id.yaml');
      continue;
    }
    const file = folder.yaml(name);
    const heading = file?.read(topicSource);
    const items = file?.readEach('question', questionSource, 'questions') ?? [];
    if (heading) {
      const { title, category, extra } = heading.value;
      const topic = { id, categoryId: category, title, sortOrder: topics.length + 1, extra };
      topics.push({ value: topic, source: heading.source });
      items.forEach(({ value, source }, index) =>
        questions.push({ value: toQuestion(value, index + 1, topic, provisions), source }),
      );
    }
  }
  return { topics, questions };
}
