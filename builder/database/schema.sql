-- Lists are JSON text. `seq` is a row's place in reading or alphabetical order, and changes between builds.

CREATE TABLE CorpusMeta (
  version TEXT NOT NULL, edition TEXT NOT NULL, entryCount INTEGER NOT NULL, verseCount INTEGER NOT NULL
);

CREATE TABLE Book (
  id TEXT PRIMARY KEY, "order" INTEGER NOT NULL, title TEXT NOT NULL, description TEXT NOT NULL,
  sectionCount INTEGER NOT NULL
);

-- textId is the section whose verses are shown: its own id, or for a Gatha its chapter of the Yasna.
CREATE TABLE Section (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, bookId TEXT NOT NULL, number INTEGER NOT NULL,
  title TEXT NOT NULL, verseCount INTEGER NOT NULL, textId TEXT NOT NULL,
  firstSeq INTEGER NOT NULL, verseNumbers TEXT NOT NULL
);

-- translit and script have a line break after each line and a space after each word.
CREATE TABLE Verse (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, sectionId TEXT NOT NULL, number INTEGER NOT NULL,
  translit TEXT NOT NULL, script TEXT NOT NULL, english TEXT NOT NULL, englishSource TEXT NOT NULL,
  annotations TEXT NOT NULL
);

CREATE TABLE Entry (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, headword TEXT NOT NULL, headwordScript TEXT NOT NULL,
  normHead TEXT NOT NULL, pos TEXT NOT NULL, translations TEXT NOT NULL, definition TEXT NOT NULL,
  grammar TEXT NOT NULL, etymology TEXT NOT NULL, relatedIds TEXT NOT NULL, partIds TEXT NOT NULL,
  period TEXT NOT NULL, bartholomae TEXT NOT NULL, airwb INTEGER, airwbColumn INTEGER,
  wordCount INTEGER NOT NULL, verseCount INTEGER NOT NULL, author TEXT NOT NULL
);

CREATE TABLE EntrySearch (
  seq INTEGER PRIMARY KEY, entryId TEXT NOT NULL, normHead TEXT NOT NULL, normEnglish TEXT NOT NULL,
  looseHeads TEXT NOT NULL, englishStems TEXT NOT NULL
);

CREATE TABLE Form (
  seq INTEGER PRIMARY KEY, form TEXT NOT NULL, script TEXT NOT NULL, language TEXT NOT NULL,
  looseKey TEXT NOT NULL
);
CREATE INDEX FormByKey ON Form (looseKey);

-- One way to read a form. A count of 0 is an alternative that no verse takes.
CREATE TABLE Reading (
  seq INTEGER PRIMARY KEY, formSeq INTEGER NOT NULL, entryId TEXT, parse TEXT, sense TEXT NOT NULL,
  attachedIds TEXT NOT NULL, doubtful INTEGER NOT NULL, count INTEGER NOT NULL
);
CREATE INDEX ReadingByForm ON Reading (formSeq);
CREATE INDEX ReadingByEntry ON Reading (entryId);

CREATE TABLE Word (
  verseSeq INTEGER, position INTEGER, readingSeq INTEGER NOT NULL, flag TEXT,
  PRIMARY KEY (verseSeq, position)
) WITHOUT ROWID;

CREATE VIEW Token AS
SELECT Verse.id AS verseId, position, form AS surfaceTranslit, Form.script AS surfaceScript, entryId,
  language, parse, sense, flag, doubtful
FROM Word
JOIN Verse ON Verse.seq = verseSeq
JOIN Reading ON Reading.seq = readingSeq
JOIN Form ON Form.seq = formSeq;

-- Where an entry first stands in each verse that has it, as a word, an enclitic or a phrase.
CREATE TABLE Occurrence (
  entrySeq INTEGER, verseSeq INTEGER, position INTEGER NOT NULL, PRIMARY KEY (entrySeq, verseSeq)
) WITHOUT ROWID;

-- The index of the text search: every place where a key stands.
CREATE TABLE Term (language TEXT NOT NULL, key TEXT NOT NULL, slots TEXT NOT NULL);
CREATE UNIQUE INDEX TermByKey ON Term (language, key);

CREATE TABLE Collection (
  id TEXT PRIMARY KEY, title TEXT NOT NULL, description TEXT NOT NULL, "order" INTEGER NOT NULL,
  entryIds TEXT NOT NULL
);

CREATE TABLE DailyPool (kind TEXT PRIMARY KEY, itemIds TEXT NOT NULL);
