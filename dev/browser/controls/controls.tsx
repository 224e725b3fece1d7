import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import markUrl from '../../../apps/mobile/src/assets/mark.svg';
import { type Conditions, conditions } from '../world/conditions';
import { PERMISSION_LABELS, PERMISSIONS } from '../world/permissions';
import './controls.css';

export function Mark({ size }: { size: number }): ReactElement {
  return <img src={markUrl} alt="" width={size} height={size} />;
}

interface ButtonProps {
  children: ReactNode;
  primary?: boolean;
  onClick(): void;
}

export function Button({ children, primary, onClick }: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={primary ? 'button primary' : 'button'}
      onClick={() => onClick()}
    >
      {children}
    </button>
  );
}

interface Labelled {
  label: string;
  hint?: string;
}

interface SwitchProps extends Labelled {
  on: boolean;
  onChange(on: boolean): void;
}

export function Switch({ label, hint, on, onChange }: SwitchProps): ReactElement {
  return (
    <label className="switch">
      <span>
        {label} {hint && <small>{hint}</small>}
      </span>
      <input
        type="checkbox"
        role="switch"
        aria-label={label}
        checked={on}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

type NamesOf<Value> = {
  [Name in keyof Conditions]: Conditions[Name] extends Value ? Name : never;
}[keyof Conditions];

export function ConditionSwitch({
  name,
  ...labels
}: Labelled & { name: NamesOf<boolean> }): ReactElement {
  const on = useStore(conditions, (all) => all[name]);
  return (
    <Switch {...labels} on={on} onChange={(value) => conditions.setState({ [name]: value })} />
  );
}

interface ChoiceProps<Name extends NamesOf<string>> {
  name: Name;
  label: string;
  options: Record<Conditions[Name], string>;
}

export function ConditionChoice<Name extends NamesOf<string>>({
  name,
  label,
  options,
}: ChoiceProps<Name>): ReactElement {
  const chosen = useStore(conditions, (all) => all[name]);
  return (
    <fieldset className="choice">
      <legend>{label}</legend>
      <div>
        {Object.entries<string>(options).map(([value, text]) => (
          <label key={value}>
            <input
              type="radio"
              name={name}
              checked={value === chosen}
              onChange={() => conditions.setState({ [name]: value })}
            />
            {text}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

export function PermissionSwitches(): ReactElement[] {
  const statuses = useStore(conditions);
  return PERMISSIONS.map((name) => (
    <Switch
      key={name}
      label={PERMISSION_LABELS[name]}
      on={statuses[name] === 'granted'}
      onChange={(on) => conditions.setState({ [name]: on ? 'granted' : 'denied' })}
    />
  ));
}
