import type { WidgetContent } from '../../simulator/widgetContent';
import { Icon } from '../shared/Icon';
import { LogoMark } from './LogoMark';

function Agenda({ events, tasks }: WidgetContent) {
  return (
    <>
      <ul className="widget-events">
        {events.map(({ label, title }, index) => (
          <li key={index}>
            <b>{label}</b> <span>{title}</span>
          </li>
        ))}
      </ul>
      {events.length === 0 && <p>No more appointments today</p>}
      <h3>
        <Icon name="format-list-checks" /> Tasks
      </h3>
      <ul className="widget-tasks">
        {tasks.map(({ label, title, isOverdue, isDueThisDay }, index) => (
          <li key={index}>
            <b data-today={isDueThisDay} data-overdue={isOverdue}>
              {label}
            </b>{' '}
            <span>{title}</span>
          </li>
        ))}
      </ul>
      {tasks.length === 0 && <p>No open tasks</p>}
    </>
  );
}

/** The browser's rendition of the widget that Kotlin draws. */
export function Widget({ content, onPress }: { content: WidgetContent | null; onPress(): void }) {
  return (
    <section aria-label="Widget" className="widget" onClick={onPress}>
      <header className="brand-header">
        <h2>{content?.title ?? 'Ringnote'}</h2>
        <LogoMark size={32} color="white" checkColor="#7C3AED" />
      </header>
      <div className="widget-body">
        {content ? <Agenda {...content} /> : <p>Open Ringnote to see your day.</p>}
      </div>
    </section>
  );
}
