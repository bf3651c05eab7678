import { EmailAddress } from '../../components/EmailAddress';
import { Icon, ListItem } from '../../components/ui';
import { useTheme } from '../../theme';

export function AccountEmailItem({ email }: { email: string }) {
  const { isLargeText } = useTheme();
  return (
    <ListItem
      leading={!isLargeText && <Icon name="email-outline" color="primaryText" />}
      title="Signed in as"
      titleColor="textSecondary"
    >
      <EmailAddress email={email} />
    </ListItem>
  );
}
