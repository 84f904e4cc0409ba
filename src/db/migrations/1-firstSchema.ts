export const FIRST_SCHEMA = [
  `CREATE TABLE bankVersions (
      version INTEGER PRIMARY KEY,
      format INTEGER NOT NULL,
      id TEXT NOT NULL,
      publishedAt TEXT NOT NULL,
      examQuestionCount INTEGER NOT NULL,
      examMaxErrors INTEGER NOT NULL,
      examTimeLimitSec INTEGER NOT NULL,
      about TEXT,
      lawAsOf TEXT,
      checksum TEXT,
      installedAt TEXT NOT NULL
    )`,
  `CREATE TABLE categories (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      sortOrder INTEGER NOT NULL
    )`,
  `CREATE TABLE topics (
      id TEXT PRIMARY KEY,
      categoryId TEXT,
      title TEXT NOT NULL,
      sortOrder INTEGER NOT NULL,
      extra INTEGER NOT NULL,
      position INTEGER NOT NULL,
      questionCount INTEGER NOT NULL
    )`,
  `CREATE TABLE questions (
      id TEXT PRIMARY KEY,
      retired INTEGER NOT NULL,
      categoryId TEXT,
      topicId TEXT NOT NULL,
      position INTEGER NOT NULL,
      number INTEGER NOT NULL,
      label TEXT,
      lawRefId TEXT,
      provisionId TEXT,
      revision INTEGER NOT NULL,
      fixedOrder INTEGER NOT NULL,
      correctIndex INTEGER NOT NULL,
      imageUrl TEXT,
      formerAnswer TEXT,
      text TEXT NOT NULL,
      searchText TEXT NOT NULL,
      options TEXT NOT NULL,
      explanation TEXT NOT NULL
    )`,
  'CREATE INDEX questionsInOrder ON questions (retired, position, categoryId, topicId, id)',
  `CREATE INDEX questionsInBrief
      ON questions (id, retired, categoryId, topicId, provisionId, lawRefId, position)`,
  'CREATE INDEX questionsByProvision ON questions (provisionId, retired, position)',
  `CREATE TABLE images (
      key TEXT PRIMARY KEY,
      dataUrl TEXT NOT NULL
    )`,
  `CREATE TABLE lawDocs (
      id TEXT PRIMARY KEY,
      position INTEGER NOT NULL,
      title TEXT NOT NULL,
      shortTitle TEXT,
      description TEXT NOT NULL,
      url TEXT NOT NULL,
      officialUrl TEXT,
      edition TEXT,
      caveat TEXT
    )`,
  `CREATE TABLE provisions (
      id TEXT PRIMARY KEY,
      position INTEGER NOT NULL,
      lawDocId TEXT NOT NULL,
      citation TEXT NOT NULL,
      title TEXT NOT NULL,
      summary TEXT NOT NULL,
      url TEXT,
      mustRead INTEGER NOT NULL,
      caveat TEXT,
      change TEXT
    )`,
  `CREATE TABLE attempts (
      id TEXT PRIMARY KEY,
      mode TEXT NOT NULL,
      categoryId TEXT NOT NULL,
      bankVersion INTEGER NOT NULL,
      startedAt TEXT NOT NULL,
      finishedAt TEXT,
      state TEXT NOT NULL,
      total INTEGER NOT NULL,
      correct INTEGER NOT NULL,
      passed INTEGER,
      maxErrors INTEGER,
      timeLimitMs INTEGER,
      optionSeed INTEGER,
      position INTEGER NOT NULL,
      elapsedMs INTEGER NOT NULL,
      lastActionAt TEXT NOT NULL
    )`,
  'CREATE INDEX attemptsByState ON attempts (state, categoryId, finishedAt)',
  // Apart from attempts, so that a tap does not rewrite a list of thousands of ids.
  `CREATE TABLE attemptPlans (
      attemptId TEXT PRIMARY KEY,
      request TEXT NOT NULL,
      questionIds TEXT NOT NULL
    )`,
  `CREATE TABLE attemptAnswers (
      attemptId TEXT NOT NULL,
      questionId TEXT NOT NULL,
      topicId TEXT NOT NULL,
      isCorrect INTEGER NOT NULL,
      chosenIndex INTEGER,
      chosenText TEXT NOT NULL,
      answeredAt TEXT NOT NULL,
      effect TEXT,
      PRIMARY KEY (attemptId, questionId)
    )`,
  'CREATE INDEX answersByTopic ON attemptAnswers (topicId, attemptId, isCorrect)',
  `CREATE TABLE questionProgress (
      questionId TEXT PRIMARY KEY,
      timesSeen INTEGER NOT NULL,
      timesCorrect INTEGER NOT NULL,
      lastResult TEXT NOT NULL,
      isInMistakes INTEGER NOT NULL,
      correctStreak INTEGER NOT NULL,
      clearedAt TEXT,
      lastWrongText TEXT
    )`,
  'CREATE INDEX mistakesInBrief ON questionProgress (isInMistakes, questionId, correctStreak)',
  'CREATE INDEX pendingRechecks ON questionProgress (clearedAt)',
  `CREATE TABLE favourites (
      questionId TEXT PRIMARY KEY,
      addedAt TEXT NOT NULL
    )`,
  `CREATE TABLE notes (
      questionId TEXT PRIMARY KEY,
      text TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
  `CREATE TABLE provisionReads (
      provisionId TEXT PRIMARY KEY,
      summary TEXT NOT NULL,
      readAt TEXT NOT NULL
    )`,
];
