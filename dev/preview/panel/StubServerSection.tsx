import { useState } from 'react';
import { stubModes, type StubMode } from '../../stub-server/modes';
import { setStubMode } from '../device/controlApi';
import { Section, Segments } from './controls';

const options = (Object.keys(stubModes) as StubMode[]).map((value) => ({
  value,
  label: stubModes[value].label,
}));

export function StubServerSection({ initialMode }: { initialMode: StubMode }) {
  const [mode, setMode] = useState(initialMode);

  async function changeMode(newMode: StubMode) {
    await setStubMode(newMode);
    setMode(newMode);
  }

  return (
    <Section title="Stub server" icon="server-outline">
      <Segments label="Responses" options={options} value={mode} onChange={changeMode} />
    </Section>
  );
}
