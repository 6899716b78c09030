import { devControls } from '../devControls';
import { DEFAULT_FIX, type SimulatedFix, useDevState } from '../devState';
import { CheckboxField, NumberField, SelectField } from './fields';

export function LocationControls() {
  const location = useDevState((state) => state.location);
  const fix = typeof location === 'object' ? location : null;
  const changeFix = (changes: Partial<SimulatedFix>) =>
    devControls.set({ location: { ...(fix ?? DEFAULT_FIX), ...changes } });

  return (
    <fieldset>
      <legend>Location</legend>
      <SelectField
        label="Source"
        options={['fix', 'searching', 'denied', 'browser'] as const}
        value={typeof location === 'object' ? 'fix' : location}
        onChange={(source) =>
          devControls.set({ location: source === 'fix' ? DEFAULT_FIX : source })
        }
      />
      {fix && (
        <>
          <NumberField
            label="Latitude"
            value={fix.lat}
            onChange={(lat = 0) => changeFix({ lat })}
          />
          <NumberField
            label="Longitude"
            value={fix.lon}
            onChange={(lon = 0) => changeFix({ lon })}
          />
          <NumberField
            label="Accuracy (m)"
            value={fix.accuracyM}
            onChange={(accuracyM = 1) => changeFix({ accuracyM })}
          />
          <NumberField
            label="Altitude (m)"
            value={fix.altitudeM}
            onChange={(altitudeM) => changeFix({ altitudeM })}
          />
          <NumberField label="Age (s)" value={fix.ageS} onChange={(ageS) => changeFix({ ageS })} />
          <CheckboxField
            label="Mock provider"
            value={fix.mocked ?? false}
            onChange={(mocked) => changeFix({ mocked })}
          />
        </>
      )}
    </fieldset>
  );
}
