import { format, getHours, getMinutes, parse, set } from 'date-fns';
import type { DateTimePickerProps } from '../../../mobile/src/platform';
import { ModalDialog } from '../shared/ModalDialog';

const inputFormats = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Like the phone's picker, it changes only the date or only the time of `value`. */
export function DateTimeDialog({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const title = `Select ${mode}`;

  function confirmValue(form: FormData) {
    const picked = parse(String(form.get('value')), inputFormats[mode], value);
    const time = mode === 'time' ? picked : value;
    onConfirm(set(picked, { hours: getHours(time), minutes: getMinutes(time) }));
  }

  return (
    <ModalDialog label={title} className="system-dialog" onClose={onCancel}>
      <form action={confirmValue}>
        <h2>{title}</h2>
        <input
          name="value"
          type={mode}
          aria-label={title}
          defaultValue={format(value, inputFormats[mode])}
          required
        />
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button>OK</button>
        </footer>
      </form>
    </ModalDialog>
  );
}
