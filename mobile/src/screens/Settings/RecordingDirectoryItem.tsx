import { useState } from 'react';
import { BottomSheet, Button } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { RecordingDirectory, Recordings } from '../../platform';
import { SettingItem } from './SettingItem';

export function RecordingDirectoryItem({ recordings }: { recordings: Recordings }) {
  const { settings } = useServices();
  const { recordingDirectory } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function saveDirectory(directory: RecordingDirectory | null) {
    await settings.updateSettings({ recordingDirectory: directory });
    setIsSheetVisible(false);
  }

  const picking = useAction(async () => {
    const directory = await recordings.pickDirectory();
    if (directory) await saveDirectory(directory);
  });
  const resetting = useAction(() => saveDirectory(null));

  return (
    <>
      <SettingItem
        icon="folder-music-outline"
        title="Recordings folder"
        value={recordingDirectory?.name ?? 'Found automatically'}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        icon="folder-music-outline"
        title="Recordings folder"
        message={
          recordingDirectory
            ? `Ringnote looks for call recordings in “${recordingDirectory.name}”.`
            : 'Ringnote looks where phones usually keep call recordings. If it misses yours, choose their folder.'
        }
        onClose={() => setIsSheetVisible(false)}
      >
        <Button label="Choose a folder" onPress={picking.run} />
        {recordingDirectory && (
          <Button label="Find automatically" variant="tonal" onPress={resetting.run} />
        )}
      </BottomSheet>
    </>
  );
}
