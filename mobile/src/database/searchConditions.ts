import type { SearchQuery } from '../domain/search';
import { joinConditions, type SqlCondition } from './recordTable';

// `instr` has no wildcards, so the user's text needs no escaping.

export const MATCH_ALL: SqlCondition = { sql: '1', parameters: [] };

function containsText(column: 'searchText' | 'phoneE164', text: string): SqlCondition {
  return { sql: `instr(${column}, ?)`, parameters: [text] };
}

/** Matches contacts whose name holds, for each word of the query, one of its spellings. */
export function matchContactName(spellingsPerWord: string[][]): SqlCondition {
  const wordConditions = spellingsPerWord.map((spellings) =>
    joinConditions(
      spellings.map((spelling) => containsText('searchText', spelling)),
      'OR',
    ),
  );
  return joinConditions(wordConditions, 'AND');
}

export function matchContact({ words, numberFragments }: SearchQuery): SqlCondition {
  return joinConditions(
    [
      matchContactName(words.map((word) => [word])),
      ...numberFragments.map((fragment) => containsText('phoneE164', fragment)),
    ],
    'OR',
  );
}

function matchCallsOfContacts({ sql, parameters }: SqlCondition): SqlCondition {
  return { sql: `groupId IN (SELECT id FROM contacts WHERE ${sql})`, parameters };
}

/** Matches calls where each word starts a word of the summary or of the contact's name. */
export function matchCallText({ words }: SearchQuery): SqlCondition {
  const wordConditions = words.map((word) => {
    const startsWord = containsText('searchText', ` ${word}`);
    return joinConditions([startsWord, matchCallsOfContacts(startsWord)], 'OR');
  });
  return joinConditions(wordConditions, 'AND');
}
