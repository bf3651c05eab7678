import type { Call } from '../domain/records';
import { useNow } from '../hooks/useNow';
import { describeCallStatus } from './callStatus';
import { Badge } from './ui';

export function CallStatusBadge({ call, isDetailed }: { call: Call; isDetailed?: boolean }) {
  const { label, detailedLabel, ...appearance } = describeCallStatus(call, useNow());
  return <Badge label={isDetailed ? detailedLabel : label} {...appearance} />;
}
