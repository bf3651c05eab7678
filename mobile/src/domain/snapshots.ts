export interface CallerSnapshot {
  phoneE164: string;
}

export interface WidgetSnapshot {
  days: unknown[];
}
