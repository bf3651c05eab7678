import type { AnalysisItem } from '../types.js';

export function summarizeCall(items: AnalysisItem[]): string {
  return items.map(({ title }) => `${title}.`).join(' ') || 'No appointments or tasks came up.';
}
