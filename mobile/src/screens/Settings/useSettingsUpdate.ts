import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

/** Returns a function that saves changed settings and shows a failure as a toast. */
export function useSettingsUpdate() {
  return useAction(useServices().settings.updateSettings).run;
}
