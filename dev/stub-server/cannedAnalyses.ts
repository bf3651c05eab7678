import type { AnalysisResult, Schemas } from './context';

export function getCannedAnalysis(_fileName: string, _call: Schemas['Call']): AnalysisResult {
  return { summary: 'A short call with nothing to follow up.', items: [] };
}
