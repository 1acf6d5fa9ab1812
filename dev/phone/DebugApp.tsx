import {useEffect, useState} from 'react';
import {ActivityIndicator, DevSettings, StyleSheet} from 'react-native';

import {App} from '@/App';

import {type SampleSet, loadSampleData} from '../sampleData/loadSampleData';
import {copyImageToTemporaryFile} from './copyImageToTemporaryFile';
import {createDebugServices} from './createDebugServices';

const services = createDebugServices();

/** The app on the phone's own services, with dev menu items that add sample data. */
export function DebugApp() {
  const [pendingSampleSet, setPendingSampleSet] = useState<SampleSet | null>(
    null,
  );

  useEffect(() => {
    DevSettings.addMenuItem('Load sample data', () =>
      setPendingSampleSet('everyday'),
    );
    DevSettings.addMenuItem('Load extreme sample data', () =>
      setPendingSampleSet('extremes'),
    );
  }, []);

  // An effect runs after App has unmounted, which loadSampleData requires.
  useEffect(() => {
    if (pendingSampleSet !== null) {
      loadSampleData(services, pendingSampleSet, copyImageToTemporaryFile)
        .catch(console.error)
        .finally(() => setPendingSampleSet(null));
    }
  }, [pendingSampleSet]);

  return pendingSampleSet === null ? (
    <App services={services} />
  ) : (
    <ActivityIndicator size="large" style={StyleSheet.absoluteFill} />
  );
}
