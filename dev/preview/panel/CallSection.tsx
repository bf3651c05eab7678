import { useState } from 'react';
import { sampleCalls } from '../../recordings/sampleCalls';
import { demoContacts } from '../../seed/demoTexts';
import type { SimulatedCall } from '../../simulator/calls';
import { loadSampleCall, readAudioFile } from '../device/audio';
import { ActionButton, Section } from './controls';
import type { SectionProps } from './DevicePanel';

const ownFileSource = 'own file';
const noRecordingSource = 'no recording';

function getDefaultCaller(source: string) {
  const sample = sampleCalls.find((call) => call.fileName === source);
  return sample && { number: sample.phoneNumber, name: sample.contactName ?? '' };
}

export function CallSection({ device, onShowPhone }: SectionProps) {
  const [source, setSource] = useState<string>(sampleCalls[0]?.fileName ?? noRecordingSource);
  const [caller, setCaller] = useState(getDefaultCaller(source) ?? demoContacts.dana);
  const [file, setFile] = useState<File | undefined>();

  function selectSource(newSource: string) {
    setSource(newSource);
    setCaller(getDefaultCaller(newSource) ?? caller);
  }

  async function loadRecording() {
    if (source === noRecordingSource) return { audio: null, durationSec: null };
    if (source !== ownFileSource) return loadSampleCall(source);
    if (!file) throw new Error('Choose an audio file first.');
    return readAudioFile(file);
  }

  async function buildCall(): Promise<SimulatedCall> {
    const { audio, durationSec } = await loadRecording();
    const number = caller.number.trim();
    return {
      number,
      name: number ? caller.name : null,
      audio,
      durationSec: durationSec ?? undefined,
    };
  }

  async function placeCall() {
    const call = await buildCall();
    onShowPhone?.();
    await device.phone.completeCall(call);
  }

  async function receiveCall() {
    device.startRinging(await buildCall());
    onShowPhone?.();
  }

  return (
    <Section title="Call" icon="phone-outline">
      <label className="panel-field">
        Recording
        <select value={source} onChange={(event) => selectSource(event.target.value)}>
          {sampleCalls.map(({ fileName, title }) => (
            <option key={fileName} value={fileName}>
              {title}
            </option>
          ))}
          <option value={ownFileSource}>An audio file…</option>
          <option value={noRecordingSource}>No recording</option>
        </select>
      </label>
      {source === ownFileSource && (
        <label className="panel-field">
          Audio file
          <input type="file" onChange={(event) => setFile(event.target.files?.[0])} />
        </label>
      )}
      <div className="panel-row">
        <label className="panel-field">
          Number
          <input
            type="tel"
            placeholder="Withheld"
            value={caller.number}
            onChange={(event) => setCaller({ ...caller, number: event.target.value })}
          />
        </label>
        <label className="panel-field">
          Name in contacts
          <input
            placeholder="Not saved"
            value={caller.name}
            onChange={(event) => setCaller({ ...caller, name: event.target.value })}
          />
        </label>
      </div>
      <div className="panel-row">
        <ActionButton
          label="Place call"
          icon="phone-outgoing-outline"
          isPrimary
          onClick={placeCall}
        />
        <ActionButton label="Receive call" icon="phone-incoming-outline" onClick={receiveCall} />
      </div>
      <p className="panel-hint">A call ends at once, and moves the clock by its length.</p>
    </Section>
  );
}
