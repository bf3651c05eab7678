import type { ReactNode } from 'react';
import { Banner, Button, ScrollScreen } from '../ui';
import { DiscardSheet } from './DiscardSheet';
import type { Editor } from './useEditor';

interface EditorScreenProps<Draft> {
  title: string;
  editor: Editor<Draft>;
  /** Replaces the bar's Save button with a full-width button of this label below the form. */
  submitLabel?: string;
  /** The record was deleted after the editor opened. */
  isDeleted?: boolean;
  children: ReactNode;
}

export function EditorScreen<Draft>(props: EditorScreenProps<Draft>) {
  const { title, editor, submitLabel, isDeleted = false, children } = props;
  const { guard, saveError } = editor;
  const submitProps = { isLoading: editor.isSaving, onPress: editor.submit };

  const footer = (saveError || submitLabel) && (
    <>
      {saveError && (
        <Banner tone="error" icon="alert-circle-outline" title="Not saved" message={saveError} />
      )}
      {submitLabel && <Button label={submitLabel} {...submitProps} />}
    </>
  );

  return (
    <>
      <ScrollScreen
        variant="stack"
        title={title}
        leadingButton="close"
        showsSyncBanner
        actions={
          !submitLabel && <Button label="Save" size="compact" shape="pill" {...submitProps} />
        }
        footer={footer}
      >
        {isDeleted && !guard.isLeaving && (
          <Banner
            tone="warning"
            icon="trash-can-outline"
            title="This was just deleted"
            message="Save to keep it as a new copy."
          />
        )}
        {children}
      </ScrollScreen>
      <DiscardSheet
        isVisible={guard.isExitBlocked}
        onDiscard={guard.confirmExit}
        onKeepEditing={guard.cancelExit}
      />
    </>
  );
}
