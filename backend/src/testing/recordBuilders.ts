// Each builder returns a PUT body with only the required fields, plus `fields`.

/** A Monday. Every test's clock starts here. */
export const START_TIME = '2026-03-02T10:00:00.000Z';
export const EARLIER = '2026-03-02T08:00:00.000Z';
export const LATER = '2026-03-02T09:00:00.000Z';

export function buildContact(fields = {}) {
  return { phoneE164: '+14155550123', updatedAt: EARLIER, ...fields };
}

export function buildCall(fields = {}) {
  return {
    direction: 'incoming',
    startedAt: EARLIER,
    durationSec: 120,
    timeZone: 'Europe/London',
    status: 'uploading',
    createdAt: EARLIER,
    updatedAt: EARLIER,
    ...fields,
  };
}

export function buildEvent(fields = {}) {
  return {
    title: 'Viewing',
    startAt: '2026-03-06T14:00:00.000Z',
    status: 'scheduled',
    origin: 'manual',
    updatedAt: EARLIER,
    ...fields,
  };
}

export function buildTask(fields = {}) {
  return { title: 'Send the quote', done: false, origin: 'manual', updatedAt: EARLIER, ...fields };
}

/** `textField` is a free-text field of the resource's records. */
export const RESOURCES = [
  { resource: 'contacts', buildRecord: buildContact, textField: 'displayName' },
  { resource: 'calls', buildRecord: buildCall, textField: 'summary' },
  { resource: 'events', buildRecord: buildEvent, textField: 'title' },
  { resource: 'tasks', buildRecord: buildTask, textField: 'title' },
];
