import { useWindowDimensions } from 'react-native';

import { devControls } from '../devControls';
import { useDevState } from '../devState';
import { CameraControls } from './CameraControls';
import { CheckboxField, NumberField, SelectField } from './fields';
import { LocationControls } from './LocationControls';

/** Matches the phone frame's media query in public/index.html. */
const MIN_WINDOW_WIDTH = 900;

export function DevPanel() {
  const { online, lookups, store, freeBytes } = useDevState();
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <aside className="dev-panel">
      <h2>Dev panel</h2>
      <CameraControls />
      <LocationControls />
      <fieldset>
        <legend>Services</legend>
        <CheckboxField
          label="Online"
          value={online}
          onChange={(value) => devControls.set({ online: value })}
        />
        <SelectField
          label="Lookups"
          options={['ok', 'fail', 'slow'] as const}
          value={lookups}
          onChange={(value) => devControls.set({ lookups: value })}
        />
        <SelectField
          label="Store"
          options={['ok', 'cancel', 'fail', 'slow'] as const}
          value={store}
          onChange={(value) => devControls.set({ store: value })}
        />
        <NumberField
          label="Free bytes"
          value={freeBytes ?? undefined}
          onChange={(value) => devControls.set({ freeBytes: value ?? null })}
        />
      </fieldset>
      <button onClick={() => devControls.runStartupTask({ name: 'add-sample-project' })}>
        Add sample project
      </button>{' '}
      <button onClick={() => devControls.runStartupTask({ name: 'reinstall' })}>Reinstall</button>
    </aside>
  );
}
