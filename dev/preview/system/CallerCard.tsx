import type { CallerContent, CallerHistory } from '../../simulator/callerContent';
import { Icon, type IconName } from '../shared/Icon';
import { LogoMark } from './LogoMark';
import './callerCard.css';

interface CallerCardProps {
  content: CallerContent;
  textScale: number;
  onDismiss(): void;
  onOpen(): void;
}

const largeTextScale = 1.3;

function History({ events, tasks, lastCall }: CallerHistory) {
  return (
    <>
      <ul>
        {events.map((event, index) => (
          <li key={`event ${index}`}>
            <div className="caller-tile" data-filled={event.isToday}>
              {event.weekday} <b>{event.dayOfMonth}</b>
            </div>
            <div className="caller-row">
              <h3>{event.title}</h3>
              <p>{event.detail}</p>
            </div>
          </li>
        ))}
        {tasks.map((task, index) => (
          <li key={`task ${index}`}>
            <div className="caller-tile">
              <Icon name="format-list-checks" />
            </div>
            <div className="caller-row">
              <h3>{task.title}</h3>
              <p data-overdue={task.isOverdue}>{task.detail}</p>
            </div>
          </li>
        ))}
      </ul>
      {lastCall && (
        <div className="caller-summary">
          <h3>{lastCall.heading}</h3>
          <p>{lastCall.summary}</p>
        </div>
      )}
    </>
  );
}

function CountTile({ count, noun, icon }: { count: number; noun: string; icon: IconName }) {
  return (
    <div>
      <b>{count}</b> <Icon name={icon} /> <p>{count === 1 ? noun : `${noun}s`}</p>
    </div>
  );
}

/** The browser's rendition of the overlay that Kotlin draws. */
export function CallerCard({ content, textScale, onDismiss, onOpen }: CallerCardProps) {
  const { title, subtitle, body } = content;

  return (
    <section
      aria-label="Caller overlay"
      className="caller-card"
      data-large-text={textScale >= largeTextScale}
    >
      <header className="brand-header">
        <div className="caller-logo">
          <LogoMark size={32} color="#7C3AED" checkColor="white" />
        </div>
        <div>
          <h2>{title}</h2>
          {subtitle && <p>{subtitle}</p>}
        </div>
      </header>

      <div className="caller-body" style={{ fontSize: `${textScale}em` }}>
        {body.kind === 'history' && <History {...body} />}
        {body.kind === 'counts' && (
          <div className="caller-counts">
            <CountTile count={body.eventCount} noun="appointment" icon="calendar-outline" />
            <CountTile count={body.taskCount} noun="open task" icon="format-list-checks" />
          </div>
        )}
        {body.kind === 'empty' && (
          <div className="caller-empty">
            <Icon name="account-question-outline" size={32} />
            <p>No history with this number.</p>
          </div>
        )}
      </div>

      <footer>
        <button onClick={onDismiss}>Dismiss</button>
        <button onClick={onOpen}>
          {body.kind === 'counts' && <Icon name="lock-open-outline" size={20} />} Open in app
        </button>
      </footer>
    </section>
  );
}
