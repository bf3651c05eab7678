import { useEffect, useState } from 'react';
import { formatPhoneNumber, normalizePhoneNumber } from '../../../mobile/src/domain/phoneNumber';
import { selectCallerContent } from '../../simulator/callerContent';
import type { Caller } from '../../simulator/phoneState';
import type { Device } from '../device/createDevice';
import { Icon } from '../shared/Icon';
import { usePhone } from '../shared/usePhone';
import { CallerCard } from './CallerCard';
import { CallerNotification } from './CallerNotification';
import './incomingCall.css';

const overlayTimeoutMs = 60_000;

function formatCaller({ number, name }: Caller, region: string) {
  const phoneNumber = normalizePhoneNumber(number, region);
  return name || (phoneNumber ? formatPhoneNumber(phoneNumber, region) : 'Private number');
}

export function IncomingCallScreen({ device, caller }: { device: Device; caller: Caller }) {
  const { state, now } = usePhone(device.phone);
  const [isDismissed, setIsDismissed] = useState(false);
  const content = isDismissed ? null : selectCallerContent(state, now.getTime());

  useEffect(() => {
    const timer = setTimeout(() => setIsDismissed(true), overlayTimeoutMs);
    return () => clearTimeout(timer);
  }, []);

  // The app covers the dialer's screen. Here the call then goes unanswered.
  function openInApp(link: string) {
    void device.stopRinging('missed');
    device.openApp(link);
  }

  return (
    <section aria-label="Incoming call" className="system-screen incoming-call">
      <header>
        <p>{state.isLocked && <Icon name="lock" size={18} />} Incoming call</p>
        <h1>{formatCaller(caller, state.locale.phoneRegion)}</h1>
      </header>

      {content && state.permissions.overlay && (
        <CallerCard
          content={content}
          textScale={state.overlayPreferences?.textScale ?? 1}
          onDismiss={() => setIsDismissed(true)}
          onOpen={() => openInApp(content.link)}
        />
      )}
      {content && !state.permissions.overlay && state.permissions.notifications && (
        <CallerNotification content={content} onOpen={() => openInApp(content.link)} />
      )}

      <footer>
        <button className="decline" onClick={() => device.stopRinging('missed')}>
          <Icon name="phone-hangup" size={30} /> Decline
        </button>
        <button className="answer" onClick={() => device.stopRinging('incoming')}>
          <Icon name="phone" size={30} /> Answer
        </button>
      </footer>
    </section>
  );
}
