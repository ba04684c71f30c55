import {
  VehicleLookupError,
  type LookupFailure,
} from '../../services/vehicleService';
import type { IconName } from '../ui';

export const lookupFailureIcons: Record<LookupFailure, IconName> = {
  offline: 'wifi-off',
  unreachable: 'timer-sand',
  quota: 'cloud-alert-outline',
  unknownVin: 'help-circle-outline',
};

export function getLookupFailure(error: Error | null): LookupFailure | null {
  return error instanceof VehicleLookupError ? error.failure : null;
}
