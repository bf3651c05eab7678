import { useState } from 'react';

/**
 * Keeps the last loaded version of a record that is deleted while its editor is open, so that the
 * form and its edits stay on screen.
 */
export function useEditedRecord<Record>(loadedRecord: Record | null | undefined) {
  const [lastRecord, setLastRecord] = useState(loadedRecord ?? null);
  if (loadedRecord && loadedRecord !== lastRecord) setLastRecord(loadedRecord);

  return { record: lastRecord, isDeleted: lastRecord !== null && loadedRecord === null };
}
