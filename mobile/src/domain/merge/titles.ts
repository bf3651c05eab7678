import { stem } from 'porter2';
import { splitWords } from '../searchText';

const FUNCTION_WORDS = new Set(
  splitWords(`a an the and or of to for with at in on by from about re
    my our your his her their me us you him them it this that please`),
);

/** Words that name no particular event. In a task they do: "Call Sam" is not "Visit Sam". */
const GENERIC_EVENT_STEMS = new Set(
  splitWords('meeting meet appointment call phone chat talk catch up catchup session event').map(
    stem,
  ),
);

const POSSESSIVE_PATTERN = /['’]s\b/gi;

function getStems(title: string, contactName: string | null): string[] {
  const nameStems = splitWords(contactName ?? '').map(stem);
  return splitWords(title.replace(POSSESSIVE_PATTERN, ''))
    .filter((word) => !FUNCTION_WORDS.has(word))
    .map(stem)
    .filter((wordStem) => !nameStems.includes(wordStem));
}

function getKeywords(title: string, contactName: string | null): Set<string> {
  return new Set(getStems(title, contactName).filter((word) => !GENERIC_EVENT_STEMS.has(word)));
}

/**
 * `same`: equal keywords. `partial`: one title's keywords include all of the other's, as they
 * always do when a title has none.
 */
export type TitleMatch = 'same' | 'partial' | 'different';

export function compareEventTitles(
  first: string,
  second: string,
  contactName: string | null,
): TitleMatch {
  const firstKeywords = getKeywords(first, contactName);
  const secondKeywords = getKeywords(second, contactName);
  const sharedCount = [...firstKeywords].filter((word) => secondKeywords.has(word)).length;
  if (sharedCount < Math.min(firstKeywords.size, secondKeywords.size)) return 'different';
  return sharedCount > 0 && firstKeywords.size === secondKeywords.size ? 'same' : 'partial';
}

export function areTaskTitlesEqual(
  first: string,
  second: string,
  contactName: string | null,
): boolean {
  return getStems(first, contactName).join(' ') === getStems(second, contactName).join(' ');
}
