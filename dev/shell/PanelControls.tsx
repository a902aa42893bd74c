import type { ReactElement, ReactNode } from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export const Section = ({ title, children }: SectionProps): ReactElement => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

interface ChoiceProps<Value> {
  label: string;
  /** The value of each option, by its label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export const Choice = <Value,>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement => (
  <div className="shell-row" role="group" aria-label={label}>
    <span>{label}</span>
    {Object.entries(options).map(([optionLabel, optionValue]) => (
      <button
        key={optionLabel}
        aria-pressed={optionValue === value}
        onClick={() => onChange(optionValue)}
      >
        {optionLabel}
      </button>
    ))}
  </div>
);

interface ActionsProps {
  label: string;
  /** The handler of each button, by its label. */
  actions: Record<string, () => void>;
  /** The labels of the buttons whose effect is still pending. */
  activeLabels?: string[];
  isDisabled?: boolean;
}

export const Actions = ({
  label,
  actions,
  activeLabels,
  isDisabled,
}: ActionsProps): ReactElement => (
  <div className="shell-row" role="group" aria-label={label}>
    <span>{label}</span>
    {Object.entries(actions).map(([actionLabel, onClick]) => (
      <button
        key={actionLabel}
        aria-pressed={activeLabels?.includes(actionLabel)}
        disabled={isDisabled}
        onClick={onClick}
      >
        {actionLabel}
      </button>
    ))}
  </div>
);
