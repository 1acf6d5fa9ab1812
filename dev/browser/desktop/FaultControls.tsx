import {SettingSelect, SettingSwitch} from './SettingControls';

const MODE_LABELS = {normal: 'Normal', slow: 'Slow', failing: 'Failing'};
const OPERATIONS = [
  {name: 'databaseOpen', label: 'Database open'},
  {name: 'databaseReads', label: 'Database reads'},
  {name: 'databaseWrites', label: 'Database writes'},
  {name: 'imageProcessing', label: 'Photo processing'},
  {name: 'secureStorageReads', label: 'Keychain reads'},
  {name: 'archiving', label: 'Zip files'},
  {name: 'fileTransfers', label: 'File transfers'},
  {name: 'billingRequests', label: 'Store requests'},
] as const;

export function FaultControls() {
  return (
    <details>
      <summary>Faults</summary>
      {OPERATIONS.map(({name, label}) => (
        <SettingSelect
          key={name}
          name={name}
          label={label}
          optionLabels={MODE_LABELS}
        />
      ))}
      <SettingSwitch name="isStorageFull" label="Storage full" />
      <SettingSwitch name="isLinkFailing" label="Links fail to open" />
    </details>
  );
}
