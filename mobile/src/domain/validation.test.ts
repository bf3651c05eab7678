import { buildEvent, getInstant } from '../../testing/recordBuilders';
import {
  emailSchema,
  eventDraftSchema,
  getFieldErrors,
  parseInput,
  signInCodeSchema,
} from './validation';

describe('emailSchema', () => {
  it.each([
    ' Sam@Example.COM ',
    'sam@example.com\r\n',
    '\u00a0sam@example.com\u200b',
    'mailto:sam@example.com',
    '<sam@example.com>',
    'Sam Lee <sam@example.com>',
    'ｓａｍ＠example.com',
  ])('reads %j', (text) => {
    expect(parseInput(emailSchema, text)).toBe('sam@example.com');
  });

  it.each(["o'brien@example.com", 'sam+calls@mail.example.co.uk'])('accepts %s', (email) => {
    expect(parseInput(emailSchema, email)).toBe(email);
  });

  it('reads the typographic apostrophe that iOS keyboards type', () => {
    expect(parseInput(emailSchema, 'o’brien@example.com')).toBe("o'brien@example.com");
  });

  it.each(['', 'sam', 'sam@example', 'sam@example,com', 'sam lee@example.com', 'a@b.com, c@d.com'])(
    'refuses %j with an example',
    (text) => {
      expect(() => parseInput(emailSchema, text)).toThrow('like name@example.com');
    },
  );
});

describe('signInCodeSchema', () => {
  it.each(['012345', ' 012 345 ', '012-345', '０１２３４５'])('reads %j', (text) => {
    expect(parseInput(signInCodeSchema, text)).toBe('012345');
  });

  it('refuses an incomplete code', () => {
    expect(() => parseInput(signInCodeSchema, '12345')).toThrow('6-digit code');
  });
});

describe('eventDraftSchema', () => {
  it('reports an empty title and an end before the start together', () => {
    const draft = buildEvent({ title: '  ', endAt: getInstant(3, '13:00') });

    expect(getFieldErrors(eventDraftSchema, draft)).toEqual({
      title: 'Enter a title.',
      endAt: 'The end must be after the start.',
    });
  });

  it('states the limit of a note that is too long', () => {
    const draft = buildEvent({ note: 'a'.repeat(4001) });

    expect(getFieldErrors(eventDraftSchema, draft).note).toBe('Keep the note to 4000 characters.');
  });

  it('stores a blank location as null', () => {
    expect(parseInput(eventDraftSchema, buildEvent({ location: ' ' })).location).toBeNull();
  });
});
