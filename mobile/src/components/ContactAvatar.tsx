import type { ComponentProps } from 'react';
import type { Contact } from '../domain/records';
import { useTheme } from '../theme';
import { Avatar } from './ui';

interface ContactAvatarProps extends Omit<ComponentProps<typeof Avatar>, 'name'> {
  contact: Contact | null;
}

/** Renders nothing at large text sizes, where the name needs the width. */
export function ContactAvatar({ contact, ...avatarProps }: ContactAvatarProps) {
  const { isLargeText } = useTheme();
  return isLargeText ? null : <Avatar name={contact?.displayName ?? null} {...avatarProps} />;
}
