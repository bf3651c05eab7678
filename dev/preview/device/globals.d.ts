import type { PhoneState } from '../../simulator/phoneState';
import type { Device } from './createDevice';

declare global {
  interface Window {
    /** The simulated phone, for end-to-end tests and the browser's console. */
    device: Device;
    /** Set by a test before the page loads. It applies to a phone without saved state. */
    initialPhoneState?: Partial<PhoneState>;
  }
}
