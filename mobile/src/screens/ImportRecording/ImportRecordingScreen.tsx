import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CALL_DIRECTIONS } from '../../components/callDirections';
import { ContactField } from '../../components/editor/ContactField';
import { DateTimeField } from '../../components/editor/DateTimeField';
import { EditorScreen } from '../../components/editor/EditorScreen';
import { useEditor } from '../../components/editor/useEditor';
import { CardList, Section, SegmentedControl, Text } from '../../components/ui';
import { usePlatform } from '../../hooks/usePlatform';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import {
  createImportDraft,
  estimateCallStart,
  type ImportDraft,
  type PickedFile,
  validateImportDraft,
} from './importDraft';
import { RecordingFileField } from './RecordingFileField';

const DIRECTION_OPTIONS = (['incoming', 'outgoing'] as const).map((value) => ({
  value,
  label: CALL_DIRECTIONS[value].label,
}));

export function ImportRecordingScreen({ route }: RootScreenProps<'ImportRecording'>) {
  const { calls } = useServices();
  const { clock } = usePlatform();
  const [defaults] = useState(() => ({ ...createImportDraft(clock.now()), ...route.params }));
  const [hasChosenTime, setHasChosenTime] = useState(route.params !== undefined);
  const editor = useEditor<ImportDraft>({
    savedDraft: defaults,
    validate: (draft) => validateImportDraft(draft, clock.now()),
    create: async ({ file, ...details }) => {
      if (file === null) throw new Error('validateImportDraft accepted a draft without a file');
      const callId = await calls.importRecording({ file, ...details });
      // A stored call's screen is the previous one in the stack.
      return details.callId ? StackActions.pop() : StackActions.replace('CallDetail', { callId });
    },
  });
  const { draft, errors, edit } = editor;

  function changeFile(file: PickedFile) {
    const startedAt = hasChosenTime ? null : estimateCallStart(file, clock.now());
    edit(startedAt ? { file, startedAt } : { file });
  }

  function changeTime(startedAt: string) {
    setHasChosenTime(true);
    edit({ startedAt });
  }

  return (
    <EditorScreen title="Import a recording" submitLabel="Analyze recording" editor={editor}>
      <Text variant="paragraph" color="textSecondary" style={styles.help}>
        Some Phone apps hide their recordings. Open the call there, share its recording to Files,
        then choose it here.
      </Text>
      <RecordingFileField file={draft.file} error={errors.file} onChange={changeFile} />
      <Section title="About the call">
        <CardList>
          <ContactField contactId={draft.contactId} onChange={(contactId) => edit({ contactId })} />
          <DateTimeField
            label="Started"
            value={draft.startedAt}
            showsTime
            error={errors.startedAt}
            onChange={changeTime}
          />
        </CardList>
        <SegmentedControl
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={draft.direction}
          onChange={(direction) => edit({ direction })}
        />
      </Section>
      <Text variant="paragraph" color="textSecondary" style={styles.help}>
        Check the date: words like “tomorrow” are counted from it. The audio is deleted from our
        server after analysis.
      </Text>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ help: { paddingHorizontal: spacing.xs } });
