import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import type { Contact } from '../../domain/records';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { ContactAvatar } from '../ContactAvatar';
import { BottomSheet, Button, Icon, IconTile, ListItem, QueryView, Text, TextField } from '../ui';
import { useContactName } from '../useContactName';
import { usePagedQuery } from '../usePagedQuery';
import { NewContactForm } from './NewContactForm';

interface ContactSelection {
  selectedId: string | null;
  onSelect(contactId: string | null): void;
}

interface ContactPickerSheetProps extends ContactSelection {
  isVisible: boolean;
  onClose(): void;
}

export function ContactPickerSheet({ isVisible, onClose, ...selection }: ContactPickerSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} title="Choose a contact" onClose={onClose}>
      <ContactPicker {...selection} />
    </BottomSheet>
  );
}

function ContactPicker({ selectedId, onSelect }: ContactSelection) {
  const [searchText, setSearchText] = useState('');
  const [isAddingContact, setIsAddingContact] = useState(false);
  const query = usePagedQuery({
    key: ['contactSearch', searchText],
    topics: ['contacts'],
    pageSize: 10,
    load: ({ contacts }, limit) => contacts.searchContacts({ searchText, limit }),
  });

  if (isAddingContact) {
    return (
      <NewContactForm
        searchText={searchText}
        onCreate={onSelect}
        onCancel={() => setIsAddingContact(false)}
      />
    );
  }

  return (
    <>
      <TextField
        label="Search name or number"
        isLabelHidden
        placeholder="Name or number"
        icon="magnify"
        autoCorrect={false}
        enterKeyHint="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.list}>
        <ListItem
          title="New contact"
          titleColor="primaryText"
          leading={<IconTile name="account-plus-outline" shape="circle" />}
          onPress={() => setIsAddingContact(true)}
        />
        {selectedId !== null && (
          <ListItem
            title="No contact"
            leading={<IconTile name="account-off-outline" shape="circle" tone="neutral" />}
            onPress={() => onSelect(null)}
          />
        )}
        <QueryView query={query}>
          {(contacts) =>
            contacts.map((contact) => (
              <ContactOption
                key={contact.id}
                contact={contact}
                isSelected={contact.id === selectedId}
                onPress={() => onSelect(contact.id)}
              />
            ))
          }
        </QueryView>
      </View>
      {query.data?.length === 0 && (
        <Text weight="regular" color="textSecondary" align="center">
          {searchText ? 'No contact matches this search.' : 'No contacts yet.'}
        </Text>
      )}
      {query.hasMore && <Button label="Show more" variant="text" onPress={query.loadMore} />}
    </>
  );
}

interface ContactOptionProps {
  contact: Contact;
  isSelected: boolean;
  onPress(): void;
}

function ContactOption({ contact, isSelected, onPress }: ContactOptionProps) {
  const { phoneRegion } = useLocale();
  const name = useContactName(contact);
  const phoneNumber = contact.displayName && formatPhoneNumber(contact.phoneE164, phoneRegion);

  return (
    <ListItem
      title={name}
      subtitle={phoneNumber}
      aria-label={[name, phoneNumber, isSelected && 'selected'].filter(Boolean).join(', ')}
      leading={<ContactAvatar contact={contact} />}
      trailing={isSelected && <Icon name="check" color="primaryText" />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.lg } });
