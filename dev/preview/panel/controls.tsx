import { useState, type ReactNode } from 'react';
import { Icon, type IconName } from '../shared/Icon';

export function Section({
  title,
  icon,
  children,
}: {
  title: string;
  icon: IconName;
  children: ReactNode;
}) {
  return (
    <section aria-label={title} className="panel-section">
      <h2>
        <Icon name={icon} size={18} /> {title}
      </h2>
      {children}
    </section>
  );
}

interface ActionButtonProps {
  label: string;
  icon?: IconName;
  isPrimary?: boolean;
  disabled?: boolean;
  onClick(): Promise<unknown> | void;
}

/** Is disabled while `onClick` runs, and shows why it failed. */
export function ActionButton({ label, icon, isPrimary, disabled, onClick }: ActionButtonProps) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction() {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await onClick();
    } catch (error) {
      setErrorMessage(error instanceof Error ? error.message : String(error));
    }
    setIsPending(false);
  }

  return (
    <>
      <button
        className="panel-button"
        data-primary={isPrimary}
        disabled={disabled || isPending}
        onClick={runAction}
      >
        {icon && <Icon name={icon} size={18} />} {label}
      </button>
      {errorMessage && (
        <p role="alert" className="panel-error">
          {errorMessage}
        </p>
      )}
    </>
  );
}

interface SwitchProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Switch({ label, checked, onChange }: SwitchProps) {
  return (
    <label className="panel-switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={checked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SegmentsProps<Value> {
  label: string;
  options: { label: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  return (
    <div role="group" aria-label={label} className="panel-segments">
      {options.map((option) => (
        <button
          key={option.value}
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
