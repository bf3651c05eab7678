import { formatCount } from '../../../mobile/src/domain/formatCount';
import type { CallerContent } from '../../simulator/callerContent';
import logoUrl from '../logo.svg';

function listLines({ body }: CallerContent): string[] {
  switch (body.kind) {
    case 'empty':
      return ['No history with this number.'];
    case 'counts':
      return [
        `${formatCount(body.eventCount, 'appointment')}, ${formatCount(body.taskCount, 'open task')}`,
      ];
    case 'history':
      return [
        ...body.events.map(
          ({ title, weekday, dayOfMonth, detail }) =>
            `${title} · ${weekday} ${dayOfMonth}, ${detail}`,
        ),
        ...body.tasks.map(({ title, detail }) => `${title} · ${detail}`),
        ...(body.lastCall ? [body.lastCall.summary] : []),
      ];
  }
}

/** The heads-up notification that replaces the overlay when its permission is missing. */
export function CallerNotification({
  content,
  onOpen,
}: {
  content: CallerContent;
  onOpen(): void;
}) {
  return (
    <button className="heads-up" onClick={onOpen}>
      <img src={logoUrl} alt="Ringnote" width={36} height={36} />
      <div>
        <h2>{content.title}</h2>
        {listLines(content).map((line, index) => (
          <p key={index}>{line}</p>
        ))}
      </div>
    </button>
  );
}
