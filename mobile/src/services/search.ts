import { getGroupId } from '../database/callRepository';
import type { SqlCondition } from '../database/recordTable';
import {
  MATCH_ALL,
  matchCallText,
  matchContact,
  matchContactName,
} from '../database/searchConditions';
import type { Call, Contact } from '../domain/records';
import { findSpellings, parseSearchQuery, type SearchQuery } from '../domain/search';
import type { ServiceContext } from './context';
import type { CallGroup } from './types';

interface SearchFilter {
  searchText: string;
  limit: number;
}

/** Resolves to null when a word of `query` resembles no name. */
async function matchMisspelledName(
  { repositories }: ServiceContext,
  { words, numberFragments }: SearchQuery,
): Promise<SqlCondition | null> {
  if (numberFragments.length > 0) return null;
  const spellingsPerWord: string[][] = [];
  for (const word of words) {
    const spellings = findSpellings(word, await repositories.contacts.listNameWordsLike(word));
    if (spellings.length === 0) return null;
    spellingsPerWord.push(spellings);
  }
  return matchContactName(spellingsPerWord);
}

export async function searchContacts(
  context: ServiceContext,
  { searchText, limit }: SearchFilter,
): Promise<Contact[]> {
  const { contacts } = context.repositories;
  const query = parseSearchQuery(searchText, context.platform.getLocale().phoneRegion);
  if (query.words.length === 0) return contacts.listMatching(MATCH_ALL, limit);

  const matches = await contacts.listMatching(matchContact(query), limit);
  if (matches.length > 0) return matches;
  const misspelledName = await matchMisspelledName(context, query);
  return misspelledName ? contacts.listMatching(misspelledName, limit) : [];
}

/** Finds matching contacts, then matching summaries. With neither, it allows for a typo in a name. */
async function findCalls(
  context: ServiceContext,
  { searchText, limit }: SearchFilter,
): Promise<Call[]> {
  const { calls } = context.repositories;
  const query = parseSearchQuery(searchText, context.platform.getLocale().phoneRegion);
  if (query.words.length === 0) return calls.listGroupsByCall(MATCH_ALL, limit);

  const contactMatches = await calls.listGroupsByContact(matchContact(query), limit);
  const groupIds = new Set(contactMatches.map(getGroupId));
  if (groupIds.size === limit) return contactMatches;

  const textMatches = await calls.listGroupsByCall(matchCallText(query), limit);
  const matches = [
    ...contactMatches,
    ...textMatches.filter((call) => !groupIds.has(getGroupId(call))),
  ];
  if (matches.length > 0) return matches;

  const misspelledName = await matchMisspelledName(context, query);
  return misspelledName ? calls.listGroupsByContact(misspelledName, limit) : [];
}

export async function searchCallGroups(
  context: ServiceContext,
  filter: SearchFilter,
): Promise<CallGroup[]> {
  const calls = await context.repositories.contacts.attachContacts(
    await findCalls(context, filter),
  );
  const groups = new Map<string, CallGroup>();
  for (const call of calls) {
    const group = groups.get(getGroupId(call)) ?? { contact: call.contact, calls: [] };
    group.calls.push(call);
    groups.set(getGroupId(call), group);
  }
  return [...groups.values()].slice(0, filter.limit);
}
