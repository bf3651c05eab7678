import { formatContactName } from '../domain/phoneNumber';
import type { Contact } from '../domain/records';
import { useLocale } from '../hooks/useLocale';

export function useContactName(contact: Contact | null): string {
  return formatContactName(contact, useLocale().phoneRegion);
}
