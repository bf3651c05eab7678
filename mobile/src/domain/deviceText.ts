/** Returns the link that opens a record from a notification or the caller overlay. */
export function buildRecordLink(
  collection: 'events' | 'tasks' | 'calls' | 'contacts',
  id: string,
): string {
  return `ringnote://${collection}/${id}`;
}

/** "11:30 AM · 14 Alder Lane", without the details that are absent. */
export function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
