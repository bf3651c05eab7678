import type { Call, CallItem } from '../../mobile/src/domain/records';
import type { DemoContactKey } from './demoTexts';

/** `key` identifies an entry within its list. Entries refer to each other by key. */
interface DemoEntry {
  key: string;
  contact?: DemoContactKey;
}

export interface DemoEvent extends DemoEntry {
  title: string;
  startAt: Date;
  durationMin?: number;
  location: string;
  note?: string;
  isCancelled?: boolean;
}

export interface DemoTask extends DemoEntry {
  title: string;
  dueAt?: Date;
  allDay?: boolean;
  doneAt?: Date;
}

export interface DemoItem extends Pick<CallItem, 'kind' | 'outcome'> {
  quote: string;
  target: DemoEvent | DemoTask;
  previousStartAt?: Date;
}

export interface DemoCall
  extends
    DemoEntry,
    Pick<Call, 'direction'>,
    Partial<Pick<Call, 'status' | 'failReason' | 'summary'>> {
  startedAt: Date;
  durationMin: number;
  items?: DemoItem[];
}
