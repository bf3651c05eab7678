import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { BottomSheet, Button, TextField } from '../../components/ui';
import type { Contact } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

interface ContactNameSheetProps {
  contact: Contact;
  isVisible: boolean;
  onClose(): void;
}

/** A name that was typed but not saved is still there when the sheet reopens. */
export function ContactNameSheet({ contact, isVisible, onClose }: ContactNameSheetProps) {
  const { contacts } = useServices();
  const nameInput = useRef<TextInput>(null);
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? contact.displayName ?? '';

  const save = useAction(
    async () => {
      await contacts.renameContact(contact.id, name);
      setTypedName(null);
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Name this number"
      message="The name is used only in Ringnote."
      onShow={() => nameInput.current?.focus()}
      onClose={onClose}
    >
      <TextField
        label="Name"
        ref={nameInput}
        autoCapitalize="words"
        enterKeyHint="done"
        value={name}
        error={save.errorMessage}
        onChangeText={setTypedName}
        onSubmitEditing={() => save.run()}
      />
      <Button label="Save name" haptic="medium" isLoading={save.isPending} onPress={save.run} />
      <Button label="Cancel" variant="tonal" onPress={onClose} />
    </BottomSheet>
  );
}
