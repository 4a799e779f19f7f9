import { useId, type ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly (readonly [value: NoInfer<Value>, label: string])[];
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>) {
  const id = useId();
  return (
    <div className="panel-row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={String(value)}
        onChange={(event) => {
          const option = options[event.target.selectedIndex];
          if (option) onChange(option[0]);
        }}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}

interface SwitchFieldProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchField({ label, value, onChange }: SwitchFieldProps) {
  return (
    <label className="panel-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface FileButtonProps {
  label: string;
  multiple: boolean;
  onFiles(files: File[]): void;
}

export function FileButton({ label, multiple, onFiles }: FileButtonProps) {
  return (
    <label className="preview-button">
      {label}
      <input
        type="file"
        accept="application/pdf"
        multiple={multiple}
        onChange={({ target }) => {
          const files = [...(target.files ?? [])];
          // The input fires no event for the same selection unless it is cleared.
          target.value = '';
          if (files.length > 0) onFiles(files);
        }}
      />
    </label>
  );
}
