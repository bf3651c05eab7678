import { selectCallerContent } from './callerContent';
import { defaultPhoneState } from './phoneState';

const nowMs = Date.parse('2026-05-12T12:00:00Z');
const phoneE164 = '+14155550142';

function buildState(changes, eventExpiries = [nowMs + 1]) {
  const events = eventExpiries.map((expiresAtMs, index) => ({
    title: `Event ${index}`,
    startAtMs: expiresAtMs,
    expiresAtMs,
  }));
  const snapshot = { title: 'Dana', events, omittedEventCount: 0, tasks: [], openTaskCount: 0 };
  return {
    ...defaultPhoneState,
    ringingCaller: { number: '(415) 555-0142' },
    overlayPreferences: { showsDetailsWhenLocked: false, textScale: 1 },
    callerSnapshots: { [phoneE164]: snapshot },
    ...changes,
  };
}

test('selects the first three events that have not expired', () => {
  const state = buildState({}, [nowMs, nowMs + 1, nowMs + 2, nowMs + 3, nowMs + 4]);

  const { events } = selectCallerContent(state, nowMs).body;

  expect(events.map((event) => event.title)).toEqual(['Event 1', 'Event 2', 'Event 3']);
});

test('selects details on a locked phone when the preferences allow them', () => {
  const state = buildState({
    isLocked: true,
    overlayPreferences: { showsDetailsWhenLocked: true },
  });

  expect(selectCallerContent(state, nowMs).body.kind).toBe('history');
});

test('selects no history for a withheld number', () => {
  const state = buildState({ ringingCaller: { number: '' } });

  expect(selectCallerContent(state, nowMs)).toMatchObject({
    title: 'Private number',
    body: { kind: 'empty' },
  });
});

test('selects nothing while the overlay is off', () => {
  expect(selectCallerContent(buildState({ overlayPreferences: null }), nowMs)).toBeNull();
});
