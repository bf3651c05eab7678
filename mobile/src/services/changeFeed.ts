import type { ChangeFeed, ChangeTopic } from './types';

export interface ChangeEmitter extends ChangeFeed {
  emit(topics: ChangeTopic[]): void;
}

export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<(topics: ChangeTopic[]) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(topics) {
      if (topics.length > 0) [...listeners].forEach((listener) => listener(topics));
    },
  };
}
