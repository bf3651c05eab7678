import { useState } from 'react';
import { MAX_LENGTHS } from '../../domain/validation';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { Button, TextField } from '../ui';

interface NewContactFormProps {
  /** Fills in the number when it holds a digit, and the name otherwise. */
  searchText: string;
  onCreate(contactId: string): void;
  onCancel(): void;
}

export function NewContactForm({ searchText, onCreate, onCancel }: NewContactFormProps) {
  const { contacts } = useServices();
  const isNumberSearch = /\d/.test(searchText);
  const [name, setName] = useState(isNumberSearch ? '' : searchText);
  const [typedNumber, setTypedNumber] = useState(isNumberSearch ? searchText : '');

  const create = useAction(
    async () => {
      const contact = await contacts.findOrCreateContact(typedNumber, name);
      onCreate(contact.id);
    },
    { errorDisplay: 'inline' },
  );

  function changeNumber(text: string) {
    setTypedNumber(text);
    create.clearError();
  }

  return (
    <>
      <TextField
        label="Name (optional)"
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.displayName}
        value={name}
        onChangeText={setName}
      />
      <TextField
        label="Phone number"
        inputMode="tel"
        value={typedNumber}
        error={create.errorMessage}
        onChangeText={changeNumber}
        onSubmitEditing={() => create.run()}
      />
      <Button label="Add contact" isLoading={create.isPending} onPress={create.run} />
      <Button label="Cancel" variant="tonal" onPress={onCancel} />
    </>
  );
}
