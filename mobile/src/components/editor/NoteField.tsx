import { OptionalTextField } from './OptionalTextField';

interface NoteFieldProps {
  value: string | null;
  error?: string;
  onChange(note: string | null): void;
}

export function NoteField(props: NoteFieldProps) {
  return (
    <OptionalTextField
      icon="text"
      label="Note"
      placeholder="Add a note"
      allowsLineBreaks
      {...props}
    />
  );
}
