import {useQuery} from '@tanstack/react-query';
import type {LucideIcon} from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type {BiometricKind} from '@/services/BiometricsService';
import {useServices} from '@/services/ServicesContext';

import {queryKeys} from './queryKeys';
import {useOnForeground} from './useOnForeground';

export interface BiometricMethod {
  /** As written in the middle of a sentence. */
  name: string;
  glyph: LucideIcon;
}

const METHODS: Record<BiometricKind, BiometricMethod> = {
  faceId: {name: 'Face ID', glyph: ScanFace},
  touchId: {name: 'Touch ID', glyph: Fingerprint},
  fingerprint: {name: 'fingerprint', glyph: Fingerprint},
  face: {name: 'face recognition', glyph: ScanFace},
  iris: {name: 'iris recognition', glyph: ScanEye},
};

/** Returns null unless biometrics are enrolled and usable now. */
export function useBiometricMethod(): BiometricMethod | null {
  const {biometrics} = useServices();
  const {data: kind, refetch} = useQuery({
    queryKey: queryKeys.biometryKind,
    queryFn: () => biometrics.getEnrolledKind(),
  });
  useOnForeground(refetch);
  return kind ? METHODS[kind] : null;
}
