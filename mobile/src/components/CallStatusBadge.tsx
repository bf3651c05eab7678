import { getPauseReason, isUnfinished, type PauseReason } from '../domain/pauseReason';
import type { Call } from '../domain/records';
import { useNow } from '../hooks/useNow';
import { useUploadConditions } from '../hooks/useUploadConditions';
import { describeCallStatus, pausedAppearances } from './callStatus';
import { Badge } from './ui';

interface CallStatusBadgeProps {
  call: Call;
  isDetailed?: boolean;
}

/** Only unfinished calls subscribe to the upload conditions, so a sync does not render every row. */
export function CallStatusBadge(props: CallStatusBadgeProps) {
  if (isUnfinished(props.call)) return <UnfinishedCallBadge {...props} />;
  return <StatusBadge {...props} pauseReason={null} />;
}

function UnfinishedCallBadge(props: CallStatusBadgeProps) {
  const conditions = useUploadConditions();
  return <StatusBadge {...props} pauseReason={getPauseReason(props.call, conditions)} />;
}

interface StatusBadgeProps extends CallStatusBadgeProps {
  pauseReason: PauseReason | null;
}

function StatusBadge({ call, isDetailed, pauseReason }: StatusBadgeProps) {
  const now = useNow();
  const { label, detailedLabel, ...appearance } = pauseReason
    ? pausedAppearances[pauseReason]
    : describeCallStatus(call, now);
  return <Badge label={isDetailed ? detailedLabel : label} {...appearance} />;
}
