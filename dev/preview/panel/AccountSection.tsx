import type { InboxMessage } from '../../mail/inbox';
import { demoEmail } from '../../seed/demoTexts';
import { allPermissionsGranted } from '../../simulator/phoneState';
import { ActionButton, Section } from './controls';
import type { SectionProps } from './DevicePanel';

export function AccountSection({
  device,
  onShowPhone,
  messages,
}: SectionProps & { messages: InboxMessage[] }) {
  const [latestMessage] = messages;

  async function signInAsDemo() {
    device.phone.store.setState({ permissions: allPermissionsGranted });
    await device.signIn({ email: demoEmail, variant: 'regular' });
    device.openApp();
    onShowPhone?.();
  }

  return (
    <Section title="Inbox" icon="email-outline">
      {latestMessage ? (
        <div className="panel-code">
          <output aria-label="Latest code">{latestMessage.code ?? latestMessage.subject}</output>
          <p className="panel-hint">to {latestMessage.to}</p>
        </div>
      ) : (
        <p className="panel-hint">Sign in with any address, and its code appears here.</p>
      )}
      <div className="panel-row">
        <ActionButton
          label="Sign in as the demo account"
          icon="account-arrow-right-outline"
          isPrimary
          onClick={signInAsDemo}
        />
      </div>
    </Section>
  );
}
