import {useSyncExternalStore} from 'react';
import {DEVICE_CONTROLS, getDeviceState, setDeviceState, subscribeToDeviceState} from '../deviceState';

const formatValue = (value) => (typeof value === 'number' ? `${100 * value}%` : value);

function DeviceControl({name, label, values}) {
  const currentValue = useSyncExternalStore(subscribeToDeviceState, () => getDeviceState()[name]);
  return (
    <fieldset>
      <legend>{label}</legend>
      {values.map((value) => (
        <button key={value} aria-pressed={value === currentValue} onClick={() => setDeviceState({[name]: value})}>
          {formatValue(value)}
        </button>
      ))}
    </fieldset>
  );
}

export function DeviceControls() {
  return (
    <section>
      <h2>Simulated phone</h2>
      {Object.entries(DEVICE_CONTROLS).map(([name, control]) => (
        <DeviceControl key={name} name={name} {...control} />
      ))}
    </section>
  );
}
