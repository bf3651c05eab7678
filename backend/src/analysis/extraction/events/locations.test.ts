import { describe, expect, test } from 'vitest';
import { extractEvents, FRIDAY_VIEWING } from '../testing/transcripts.js';

const AGREEMENT = 'Hello. | Good morning. | Can we meet Friday at two? | Yes.';

function extractLocations(transcript: string): (string | undefined)[] {
  return extractEvents(transcript).map(({ location }) => location);
}

describe('the name of a location', () => {
  test.each([
    ['Meet Friday at two at the café.', 'café'],
    ['Meet Friday at two at the Red Kite.', 'The Red Kite'],
    ['meet friday at two at the red kite', 'The Red Kite'],
    ['Meet Friday at two. Come to our Leeds office.', 'Leeds office'],
    ['meet friday at two p m at four hundred eighteen larkspur lane', '418 Larkspur Lane'],
    ['Meet Friday at two at 5 Willow Rise.', '5 Willow Rise'],
    ["Meet Friday at two. | It's 420 Pecan.", '420 Pecan'],
    ["Meet Friday at two. | We're at 16 North Pecan.", '16 North Pecan'],
    ['Meet Friday at two on Zoom.', 'Zoom'],
    ['Meet Friday at two. We use Teams.', 'Teams'],
    ['Meet Friday at two in room twelve.', 'Room 12'],
    ['Meet Friday at two at your place.', 'your place'],
    ["Friday at two. I'll meet you in the paddock.", 'paddock'],
    ['Meet Friday at two at the back gate.', 'The back gate'],
    ['Meet Friday at two at the depot on Mill Lane.', 'The depot on Mill Lane'],
    ['Meet Friday at two at Flat 4, Rowan House.', 'Flat 4, Rowan House'],
    ['meet friday at two p m at flat two fourteen mill lane', 'Flat 2, 14 Mill Lane'],
    ['Meet Friday at two at 12B First Avenue.', '12B First Avenue'],
    ['meet friday at two p m in long meadow', 'Long Meadow'],
    ['Meet Friday at two at the Rose and Crown.', 'The Rose and Crown'],
    ['Meet Friday at two p.m. at 31 The Crescent.', '31 The Crescent'],
    ['Meet Friday at two p.m. at 383 mill drive.', '383 Mill Drive'],
    ['Meet Friday at two p.m. at 11 Well Lane.', '11 Well Lane'],
    ['meet friday at two in tarrington', 'Tarrington'],
    ['Meet Friday at two at Tarrington rink.', 'Tarrington rink'],
    ['Meet Friday at two in exam room six.', 'Exam Room 6'],
    ['Meet Friday at two on platform nine.', 'Platform 9'],
    ['Meet Friday at two p.m. at 18 The Spinney.', '18 The Spinney'],
    ['Meet Friday at two at First Light Realty.', 'First Light Realty'],
    ['Meet Friday at two at Eat Here.', 'Eat Here'],
    ['meet friday at two at the starbucks', 'The Starbucks'],
    ['meet friday at two at beacon top', 'Beacon Top'],
    ['meet friday at two on tarrington square', 'Tarrington Square'],
    ['meet friday at the hall two thirty', 'hall'],
    ['Meet Friday at two at the bench on Mill Lane.', 'Mill Lane'],
    ['Meet Friday at two. I am seeing Ranulph at Tarrington Hall.', 'Tarrington Hall'],
  ])('in "%s" is "%s"', (transcript, expected) => {
    expect(extractLocations(transcript)).toEqual([expected]);
  });
});

describe('a location', () => {
  test.each([
    ['answers "where?"', 'Where? | The town hall.', 'The town hall'],
    ['answers a request for the address', "What's the address? | 19 Pecan.", '19 Pecan'],
    ['is where a speaker is based', "We're in Tarrington.", 'Tarrington'],
    ['is a pickup point', "I'll pick you up from the station.", 'station'],
    ['is where a speaker will wait', "I'll wait by the fountain.", 'fountain'],
    ['is where other people are met', "I'll meet your crew in the car park.", 'The car park'],
    ['is the venue of a meal', "We'll have lunch at the museum.", 'museum'],
    ['is the venue of an activity', 'We do the interview at the depot.', 'depot'],
    ['is where the work starts', "We'll start in Tarrington.", 'Tarrington'],
    ['opens a reply', 'At the depot, round the back.', 'depot'],
    [
      'keeps its full name in a read-back',
      "It's the Tarrington library. | So Friday at two at the library.",
      'The Tarrington library',
    ],
    [
      'that is part of a building names the building',
      "It's Rowan House. | So Friday at two, I'll meet you in the lobby.",
      'Rowan House, lobby',
    ],
    ['is suggested by name', 'Shall we say the Red Kite?', 'The Red Kite'],
    ['is asked about', 'Does the Red Kite work?', 'The Red Kite'],
    ['is a tentative answer to "where?"', 'Where? | Maybe the library?', 'library'],
    ['is a street corner', "We're on the corner of Third and Pecan.", 'Third and Pecan'],
    ['is proposed on its own', 'Tarrington?', 'Tarrington'],
    ['replaces a refused one', 'At the gym? | No, meet me at the pool.', 'pool'],
    [
      'is the most exact of several',
      "It's at the office. | Where's that? | 12 Bridge Street.",
      '12 Bridge Street',
    ],
  ])('%s', (_, turns, expected) => {
    expect(extractLocations(`${AGREEMENT} | ${turns}`)).toEqual([expected]);
  });

  test.each([
    ['Okay, Friday, 2:15, Marigold Cafe. | See you then.', 'Marigold Cafe'],
    ['Meet Friday at two thirty, my office.', 'my office'],
  ])('directly follows the time in "%s"', (transcript, expected) => {
    expect(extractLocations(transcript)).toEqual([expected]);
  });

  test.each([
    ['Hi. | Hello. | How about Friday at two at Red Kite? | Yes.', 'Red Kite'],
    ['Viewing, Rowan Cottage, Friday at two.', 'Rowan Cottage'],
    ["Dinner, Ranulph's, Friday at seven.", "Ranulph's"],
  ])('is not an introduction in "%s"', (transcript, expected) => {
    expect(extractLocations(transcript)).toEqual([expected]);
  });

  test('is a street that opens no clause, without punctuation', () => {
    const transcript = 'hello | hi | can we meet friday at two | yes | i am in all day mill road';

    expect(extractLocations(transcript)).toEqual(['Mill Road']);
  });

  test('outlasts a change of the hour', () => {
    const transcript =
      'Hi. | Hello. | Friday at one at the paddock? | Could we say two? | Two is fine.';

    expect(extractLocations(transcript)).toEqual(['paddock']);
  });

  test('is the option that a speaker chooses', () => {
    expect(extractLocations(`${AGREEMENT} | Tarrington or Ledbury? | Ledbury, please.`)).toEqual([
      'Ledbury',
    ]);
  });

  test('stays with its appointment when two are read back', () => {
    const transcript =
      "Can we meet Tuesday at ten? | Yes. | And the inspection is Friday at two. | Fine. It's at the depot. | So Tuesday at ten and Friday at two. | Yes.";

    expect(extractLocations(transcript)).toEqual([undefined, 'depot']);
  });

  test('of a scheduled event is not replaced by a place that is only mentioned', () => {
    const events = extractEvents("Let's move Friday to 4 pm. We're at the garage before that.", {
      existingEvents: [FRIDAY_VIEWING],
    });

    expect(events.map(({ location }) => location)).toEqual([undefined]);
  });

  test('belongs to the agreed time, not to a refused one', () => {
    const transcript =
      "I have Thursday at ten in Leeds. | No, I can't do that. | Friday at two in York? | Yes.";

    expect(extractLocations(transcript)).toEqual(['York']);
  });
});

describe('an event has no location', () => {
  test.each([
    ['a postal address', 'Send the form to 12 Bridge Street.'],
    ['a past visit', 'I was at the Leeds office.'],
    ["a person's whereabouts", "I'm in Leeds."],
    ['another commitment', 'I need to be at the Leeds office.'],
    ["a person's errand", "I'm at the bank."],
    ['a country', "We're in Sweden."],
    ['a set phrase', "It's in person."],
    ["a person's name", "It's Maddy."],
    ['a suggested person', 'How about Ranulph?'],
    ['a suggested subject', "Let's do the Tarrington report."],
    ['a holiday', "It's Founders Day."],
    ['a compliment', "You've come to the right place."],
    ['an amount', "It's 420 dollars."],
  ])('from %s', (_, turn) => {
    expect(extractLocations(`${AGREEMENT} | ${turn}`)).toEqual([undefined]);
  });

  test.each([
    [
      "the caller's workplace",
      "Hi, it's Janine at Corbin Fasteners. | Hello. | Meet Friday at two.",
    ],
    [
      'a workplace named after a street',
      "hello | hi it's janine with mill road lettings | meet friday at two",
    ],
    ['a surname', 'hello | hi | meet friday at two | yes ask for mr lane'],
    ['an adjective', 'hello | hi | meet friday at two | yes | is it still available'],
    ['a phrase that goes on', 'Meet Friday at two, school run permitting.'],
    ['a time and a name', 'meet friday at twelve fifteen barnaby'],
    ['an unclear word', 'meet friday at two p m at the bakery~0.2'],
  ])('from %s', (_, transcript) => {
    expect(extractLocations(transcript)).toEqual([undefined]);
  });
});
