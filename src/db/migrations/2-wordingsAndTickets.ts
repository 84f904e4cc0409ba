const ANSWER = 'topicId, isCorrect, chosenIndex, chosenText, answeredAt, effect';
const PROGRESS = `timesSeen, timesCorrect, forgivenMisses, lastResult, lastWording, isInMistakes,
  correctStreak, clearedAt, recheckedAt, lastWrongText, lastWrongWording`;

const newValues = (columns: string): string => columns.replace(/\w+/g, 'NEW.$&');

export const WORDINGS_AND_TICKETS = [
  'ALTER TABLE bankVersions ADD COLUMN reader INTEGER NOT NULL DEFAULT 1',
  'ALTER TABLE bankVersions ADD COLUMN examNote TEXT',
  'ALTER TABLE questions ADD COLUMN examWording TEXT',
  "ALTER TABLE questions ADD COLUMN termIds TEXT NOT NULL DEFAULT '[]'",
  "ALTER TABLE lawDocs ADD COLUMN aliases TEXT NOT NULL DEFAULT '[]'",
  "ALTER TABLE provisions ADD COLUMN keywords TEXT NOT NULL DEFAULT '[]'",
  "ALTER TABLE provisions ADD COLUMN relatedIds TEXT NOT NULL DEFAULT '[]'",
  `CREATE TABLE glossary (
    id TEXT PRIMARY KEY,
    position INTEGER NOT NULL,
    term TEXT NOT NULL,
    meaning TEXT NOT NULL,
    provisionId TEXT
  )`,
  `CREATE TABLE guide (
    position INTEGER PRIMARY KEY,
    title TEXT NOT NULL,
    text TEXT NOT NULL,
    topicId TEXT
  )`,
  `CREATE TABLE tickets (
    number INTEGER PRIMARY KEY,
    questionIds TEXT NOT NULL
  )`,

  'ALTER TABLE attempts ADD COLUMN ticketNumber INTEGER',
  'CREATE INDEX attemptsByTicket ON attempts (ticketNumber)',
  "ALTER TABLE attemptPlans ADD COLUMN wordings TEXT NOT NULL DEFAULT '[]'",
  'DROP INDEX answersByTopic',
  'CREATE INDEX answersByTopic ON attemptAnswers (topicId, attemptId, isCorrect, chosenIndex)',
  'ALTER TABLE questionProgress ADD COLUMN forgivenMisses INTEGER NOT NULL DEFAULT 0',
  "ALTER TABLE questionProgress ADD COLUMN lastWording TEXT DEFAULT 'plain'",
  "ALTER TABLE questionProgress ADD COLUMN lastWrongWording TEXT NOT NULL DEFAULT 'plain'",
  'ALTER TABLE questionProgress ADD COLUMN recheckedAt TEXT',

  // Through this view a pick is one atomic statement, and so one trip to a phone's native side.
  `CREATE VIEW picks AS
    SELECT attemptId, questionId, position, elapsedMs, lastActionAt, ${ANSWER}, ${PROGRESS}
    FROM attemptAnswers JOIN attempts ON id = attemptId
    LEFT JOIN questionProgress USING (questionId)`,
  `CREATE TRIGGER storePick INSTEAD OF INSERT ON picks BEGIN
    REPLACE INTO attemptAnswers (attemptId, questionId, ${ANSWER})
      VALUES (NEW.attemptId, NEW.questionId, ${newValues(ANSWER)});
    REPLACE INTO questionProgress (questionId, ${PROGRESS})
      SELECT NEW.questionId, ${newValues(PROGRESS)} WHERE NEW.timesSeen IS NOT NULL;
    UPDATE attempts
      SET position = NEW.position, elapsedMs = NEW.elapsedMs, lastActionAt = NEW.lastActionAt
      WHERE id = NEW.attemptId;
  END`,
];
