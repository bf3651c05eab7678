import { areTaskTitlesEqual, compareEventTitles } from './titles';

describe('compareEventTitles', () => {
  it.each([
    ['case', 'VIEWING', 'viewing'],
    ['accents', 'Café visit', 'Cafe visit'],
    ['inflection', 'Roof inspections', 'Inspect the roof'],
    ["the contact's name", 'Viewing with Dana', "Dana Reyes's viewing"],
    ['generic words', 'Budget meeting', 'Budget call'],
  ])('ignores %s', (_, first, second) => {
    expect(compareEventTitles(first, second, 'Dana Reyes')).toBe('same');
  });

  it('reports a partial match when one title has no keywords', () => {
    expect(compareEventTitles('Meeting with Dana', 'Viewing', 'Dana Reyes')).toBe('partial');
  });

  it('reports a partial match when neither title has keywords', () => {
    expect(compareEventTitles('Meeting', 'Meeting', null)).toBe('partial');
  });

  it('reports a partial match when one title only adds detail', () => {
    expect(compareEventTitles('Viewing', 'Elm Street viewing', null)).toBe('partial');
  });

  it('distinguishes titles that each have a keyword of their own', () => {
    expect(compareEventTitles('Elm Street viewing', 'Oak Street viewing', null)).toBe('different');
  });
});

describe('areTaskTitlesEqual', () => {
  it("ignores articles, punctuation and the contact's name", () => {
    expect(areTaskTitlesEqual('Send the quote to Dana.', 'send a quote', 'Dana')).toBe(true);
  });

  it('distinguishes verbs that are generic in an event title', () => {
    expect(areTaskTitlesEqual('Call the plumber', 'Meet the plumber', null)).toBe(false);
  });
});
