import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useContactQuery } from '../recordQueries';
import { Text, Touchable } from '../ui';
import { useContactName } from '../useContactName';
import { ContactPickerSheet } from './ContactPickerSheet';
import { FieldRow } from './FieldRow';

interface ContactFieldProps {
  contactId: string | null;
  onChange(contactId: string | null): void;
}

export function ContactField({ contactId, onChange }: ContactFieldProps) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { data: contact = null } = useContactQuery(contactId);
  const contactName = useContactName(contact);
  const text = contact ? contactName : 'Choose a contact';

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function selectContact(selectedId: string | null) {
    setIsPickerVisible(false);
    onChange(selectedId);
  }

  return (
    <>
      <Touchable aria-label={`Contact, ${text}`} onPress={openPicker}>
        <FieldRow icon="account-outline" label="Contact" showsChevron>
          <Text color={contact ? 'text' : 'textSecondary'}>{text}</Text>
        </FieldRow>
      </Touchable>
      <ContactPickerSheet
        isVisible={isPickerVisible}
        selectedId={contactId}
        onSelect={selectContact}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
