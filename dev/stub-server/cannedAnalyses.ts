import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { nextFriday } from 'date-fns/nextFriday';
import { nextMonday } from 'date-fns/nextMonday';
import { nextThursday } from 'date-fns/nextThursday';
import { nextWednesday } from 'date-fns/nextWednesday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { AnalysisResult, Schemas } from './context';

function formatTime(day: Date, hour = 9) {
  return format(setHours(startOfDay(day), hour), "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** Returns a fixed analysis for each file in dev/recordings, dated relative to `call`. */
export function getCannedAnalysis(fileName: string, call: Schemas['Call']): AnalysisResult {
  const callDay = new TZDate(call.startedAt, call.timeZone);
  const friday = nextFriday(callDay);
  const meeting = {
    kind: 'event',
    title: 'Meeting with Laura',
    startAt: formatTime(friday, 14),
    location: 'café',
    quote: 'Let’s meet Friday 2 pm at the café.',
  } as const;
  const buildTask = (title: string, day: Date, quote: string) =>
    ({ kind: 'task', title, dueAt: formatTime(day), allDay: true, quote }) as const;

  switch (fileName) {
    case 'meeting-and-quote.m4a':
      return {
        summary: 'Agreed to meet on Friday at 2 PM at the café. The quote is due by Thursday.',
        items: [
          meeting,
          buildTask('Send the quote', nextThursday(callDay), 'Send the quote by Thursday.'),
        ],
      };
    case 'repeat-meeting.m4a':
      return {
        summary: 'Friday at 2 PM at the café still stands.',
        items: [{ ...meeting, quote: 'Friday, 2 pm, café.' }],
      };
    case 'move-meeting.m4a':
      return {
        summary: 'Friday’s meeting moved to 4 PM.',
        items: [
          {
            ...meeting,
            kind: 'event_update',
            startAt: formatTime(friday, 16),
            refersToExisting: true,
            quote: 'Let’s move Friday to 4 pm.',
          },
        ],
      };
    case 'cancel-meeting.m4a':
      return {
        summary: 'Friday’s meeting is cancelled.',
        items: [
          {
            ...meeting,
            kind: 'event_cancel',
            refersToExisting: true,
            quote: 'I need to cancel our meeting on Friday.',
          },
        ],
      };
    case 'tentative-viewing.m4a':
      return {
        summary: 'Martin may view the house on Wednesday at 11 AM.',
        items: [
          {
            kind: 'event',
            title: 'Viewing with Martin',
            startAt: formatTime(nextWednesday(callDay), 11),
            needsConfirmation: true,
            quote: 'Maybe Wednesday at eleven, but I’m not sure yet.',
          },
        ],
      };
    case 'tasks-only.m4a':
      return {
        summary: 'Helen needs the bank statements for the tax return.',
        items: [
          buildTask(
            'Send the bank statements',
            nextMonday(callDay),
            'Could you send me the bank statements by Monday?',
          ),
          buildTask('Pay the invoice', addDays(callDay, 1), 'I’ll pay the invoice tomorrow.'),
        ],
      };
    default:
      return { summary: 'A short call with nothing to follow up.', items: [] };
  }
}
