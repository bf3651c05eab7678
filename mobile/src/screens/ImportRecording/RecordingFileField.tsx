import { MetadataText } from '../../components/MetadataText';
import { Card, FieldError, IconTile, ListItem } from '../../components/ui';
import { formatDuration } from '../../domain/dateFormat';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/usePlatform';
import { useTheme } from '../../theme';
import type { PickedFile } from './importDraft';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface RecordingFileFieldProps {
  file: PickedFile | null;
  error?: string;
  onChange(file: PickedFile): void;
}

export function RecordingFileField({ file, error, onChange }: RecordingFileFieldProps) {
  const { telephony } = usePlatform();
  const { isLargeText } = useTheme();
  const pickFile = useAction(async () => {
    const pickedFile = await telephony?.recordings.pickFile();
    if (pickedFile) onChange(pickedFile);
  });
  const icon = file ? 'file-music-outline' : 'folder-music-outline';

  return (
    <>
      <Card>
        <ListItem
          title={file?.name ?? 'Choose a file'}
          titleColor={file ? 'text' : 'primaryText'}
          subtitle={file ? <FileDetails file={file} /> : 'Up to 60 min or 50\u00a0MB'}
          leading={!isLargeText && <IconTile name={icon} tone={error ? 'error' : 'primary'} />}
          showsChevron
          onPress={pickFile.run}
        />
      </Card>
      <FieldError message={error} />
    </>
  );
}

function FileDetails({ file }: { file: PickedFile }) {
  return (
    <MetadataText>
      {file.durationSec !== null && formatDuration(Math.round(file.durationSec))}
      {`${Math.max(file.sizeBytes / BYTES_PER_MEGABYTE, 0.1).toFixed(1)} MB`}
    </MetadataText>
  );
}
