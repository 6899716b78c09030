import type { Pose } from '../../standIns/poseSimulation';
import { devControls } from '../devControls';
import { getPose, useDevState } from '../devState';
import { AngleField, CheckboxField, SelectField } from './fields';

const CAMERA_SOURCES = ['scene', 'webcam', 'denied'] as const;

export function CameraControls() {
  const camera = useDevState((state) => state.camera);
  const hasCompass = useDevState((state) => state.pose !== 'no-compass');
  const pose = useDevState(getPose);
  const changePose = (changes: Partial<Pose>) => devControls.set({ pose: { ...pose, ...changes } });
  const usesFile = typeof camera === 'object';

  return (
    <fieldset>
      <legend>Camera</legend>
      <SelectField
        label="Source"
        options={usesFile ? [...CAMERA_SOURCES, 'file' as const] : CAMERA_SOURCES}
        value={usesFile ? 'file' : camera}
        onChange={(source) => source !== 'file' && devControls.set({ camera: source })}
      />
      <label>
        JPEG file
        <input
          type="file"
          accept="image/jpeg"
          onChange={({ target: { files } }) =>
            files?.[0] && devControls.set({ camera: { url: URL.createObjectURL(files[0]) } })
          }
        />
      </label>
      <CheckboxField
        label="Compass"
        value={hasCompass}
        onChange={(isOn) => devControls.set({ pose: isOn ? pose : 'no-compass' })}
      />
      <AngleField
        label="Bearing"
        min={0}
        max={359}
        value={pose.bearingDeg}
        onChange={(bearingDeg) => changePose({ bearingDeg })}
      />
      <AngleField
        label="Pitch"
        min={-90}
        max={90}
        value={pose.pitchDeg}
        onChange={(pitchDeg) => changePose({ pitchDeg })}
      />
      <AngleField
        label="Roll"
        min={-180}
        max={180}
        value={pose.rollDeg}
        onChange={(rollDeg) => changePose({ rollDeg })}
      />
    </fieldset>
  );
}
