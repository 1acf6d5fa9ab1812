import type {DataSet} from '../previewControls';
import {DEFAULT_SETTINGS} from '../previewSettings';
import {updateSettings, useSettings} from '../settingsStore';
import {MapAppSwitches, SettingSelect, SettingSwitch} from './SettingControls';

import './devPanel.css';

const OPERATION_LABELS = {normal: 'Normal', slow: 'Slow', failing: 'Failing'};
const CAMERA_LABELS = {
  available: 'Allowed',
  denied: 'Denied',
  unavailable: 'No camera',
};
const LOCATION_LABELS = {
  notAsked: 'Not asked',
  granted: 'In Chicago',
  denied: 'Denied',
  servicesDisabled: 'Services off',
  slow: 'Slow',
  timeout: 'Timeout',
};

interface DevPanelProps {
  getAppWindow: () => Partial<Window> | null | undefined;
}

export function DevPanel({getAppWindow}: DevPanelProps) {
  const {lastOpenedUrl} = useSettings();

  const restartApp = () => getAppWindow()?.location?.reload();
  const restartWithData = (dataSet: DataSet) =>
    getAppWindow()?.previewControls?.restartWithData(dataSet);
  const deleteImageFiles = () =>
    getAppWindow()?.previewControls?.deleteImageFiles().then(restartApp);

  return (
    <aside className="panel" aria-label="Dev panel">
      <h1>Pinfolio preview</h1>
      <p>
        Hold or right-click the map to add a marker. Streets cover central
        Chicago. Use one tab at a time.
      </p>

      <h2>Data</h2>
      <div className="buttons">
        <button className="primary" onClick={() => restartWithData('everyday')}>
          Load sample data
        </button>
        <button onClick={() => restartWithData('extremes')}>
          Load extremes
        </button>
        <button onClick={deleteImageFiles}>Delete photo files</button>
        <button onClick={() => restartWithData('empty')}>
          Erase everything
        </button>
        <button onClick={restartApp}>Restart app</button>
        <button onClick={() => updateSettings(DEFAULT_SETTINGS)}>
          Reset switches
        </button>
      </div>

      <h2>Phone</h2>
      <SettingSwitch name="isOffline" label="Offline" />
      <SettingSelect
        name="location"
        label="Location"
        optionLabels={LOCATION_LABELS}
      />
      <SettingSelect
        name="camera"
        label="Camera"
        optionLabels={CAMERA_LABELS}
      />
      <SettingSwitch name="hasMapsKey" label="Maps key" />

      <details>
        <summary>Installed map apps</summary>
        <MapAppSwitches />
        <SettingSwitch
          name="hasSystemMapChooser"
          label="Android's app chooser"
        />
      </details>

      <details>
        <summary>Faults</summary>
        <SettingSelect
          name="databaseOpen"
          label="Database open"
          optionLabels={OPERATION_LABELS}
        />
        <SettingSelect
          name="databaseReads"
          label="Database reads"
          optionLabels={OPERATION_LABELS}
        />
        <SettingSelect
          name="databaseWrites"
          label="Database writes"
          optionLabels={OPERATION_LABELS}
        />
        <SettingSelect
          name="imageProcessing"
          label="Photo processing"
          optionLabels={OPERATION_LABELS}
        />
        <SettingSwitch name="isStorageFull" label="Storage full" />
        <SettingSwitch name="isLinkFailing" label="Links fail to open" />
      </details>

      <h2>Last opened URL</h2>
      <output>{lastOpenedUrl ?? 'None yet'}</output>
    </aside>
  );
}
