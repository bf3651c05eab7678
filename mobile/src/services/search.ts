import { getGroupId } from '../database/callRepository';
import type { SqlCondition } from '../database/recordTable';
import {
  MATCH_ALL,
  matchCallsOfContacts,
  matchCallText,
  matchContact,
  matchContactName,
} from '../database/searchConditions';
import type { Contact } from '../domain/records';
import { findCorrections, parseSearchQuery, type SearchQuery } from '../domain/search';
import type { ServiceContext } from './context';
import type { CallGroup } from './types';

interface SearchFilter {
  searchText: string;
  limit: number;
}

/** Resolves to null when no word of `query` resembles a name. */
async function matchMisspelledName({ repositories }: ServiceContext, query: SearchQuery) {
  if (query.numberFragments.length > 0) return null;
  const spellingsPerWord = await Promise.all(
    query.words.map(async (word) => {
      const names = await repositories.contacts.listNamesByInitial([...word][0] ?? '');
      return [word, ...findCorrections(word, names)];
    }),
  );
  const hasCorrections = spellingsPerWord.some((spellings) => spellings.length > 1);
  return hasCorrections ? matchContactName(spellingsPerWord) : null;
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

async function listGroups(
  { repositories }: ServiceContext,
  condition: SqlCondition,
  limit: number,
) {
  const calls = await repositories.calls.listLatestPerGroup(condition, limit);
  const groups = new Map<string, CallGroup>();
  for (const { contact, ...call } of await repositories.contacts.attachContacts(calls)) {
    const group = groups.get(getGroupId(call)) ?? { contact, calls: [] };
    group.calls.push(call);
    groups.set(getGroupId(call), group);
  }
  return groups;
}

/** Lists matching contacts, then matching summaries. With neither, it allows for a typo in a name. */
export async function searchCallGroups(
  context: ServiceContext,
  { searchText, limit }: SearchFilter,
): Promise<CallGroup[]> {
  const query = parseSearchQuery(searchText, context.platform.getLocale().phoneRegion);
  if (query.words.length === 0) return [...(await listGroups(context, MATCH_ALL, limit)).values()];

  const groups = await listGroups(context, matchCallsOfContacts(matchContact(query)), limit);
  if (groups.size < limit) {
    for (const [groupId, group] of await listGroups(context, matchCallText(query), limit)) {
      if (!groups.has(groupId)) groups.set(groupId, group);
    }
  }
  if (groups.size > 0) return [...groups.values()].slice(0, limit);

  const misspelledName = await matchMisspelledName(context, query);
  if (!misspelledName) return [];
  return [...(await listGroups(context, matchCallsOfContacts(misspelledName), limit)).values()];
}
