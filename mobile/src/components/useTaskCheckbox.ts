import { useRef, useState } from 'react';
import type { Task } from '../domain/records';
import { COLLAPSE_DURATION_MS } from './Collapsible';
import { useTaskActions } from './useTaskActions';

/** How long the row shows its new check mark before it collapses. */
export const CHECK_DISPLAY_MS = 600;

/**
 * Toggles the check mark at once and saves it when the row has collapsed. A second tap before then
 * cancels the change. Unmounting does not, so that leaving the screen still completes the task.
 */
export function useTaskCheckbox(task: Task) {
  const { setDone } = useTaskActions(task);
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [toggledVersion, setToggledVersion] = useState<string | null>(null);
  const isToggled = toggledVersion === task.updatedAt;

  async function saveToggle() {
    const isSaved = await setDone(!task.done);
    if (!isSaved) setToggledVersion(null);
  }

  function toggle() {
    clearTimeout(saveTimer.current);
    setToggledVersion(isToggled ? null : task.updatedAt);
    if (!isToggled) {
      saveTimer.current = setTimeout(saveToggle, CHECK_DISPLAY_MS + COLLAPSE_DURATION_MS);
    }
  }

  return { isChecked: isToggled ? !task.done : task.done, isToggled, toggle };
}
