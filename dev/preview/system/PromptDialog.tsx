import type { Prompt } from '../device/screens';
import { ModalDialog } from '../shared/ModalDialog';

export function PromptDialog({ prompt }: { prompt: Prompt }) {
  const { title, message, choices, acceptsFile, respond } = prompt;

  return (
    <ModalDialog label={title} className="system-dialog" onClose={() => respond(null)}>
      <h2>{title}</h2>
      {message && <p>{message}</p>}
      <div className="system-choices">
        {choices.map(({ label, value }) => (
          <button key={value} onClick={() => respond(value)}>
            {label}
          </button>
        ))}
        {acceptsFile && (
          <label>
            A file on this computer…
            <input type="file" onChange={(event) => respond(event.target.files?.[0] ?? null)} />
          </label>
        )}
      </div>
      <footer>
        <button onClick={() => respond(null)}>Cancel</button>
      </footer>
    </ModalDialog>
  );
}
