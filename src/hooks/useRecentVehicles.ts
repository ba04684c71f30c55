import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import {
  listRecentVehicles,
  saveRecentVehicle,
} from '../database/user/recentVehicleRepository';
import type { Vehicle } from '../domain/vehicle';

const recentVehiclesQueryKey = ['recentVehicles'];

export function useRecentVehicles() {
  const { userDatabase } = useDependencies();
  return useQuery({
    queryKey: recentVehiclesQueryKey,
    queryFn: () => listRecentVehicles(userDatabase),
  });
}

/** Keeps `vehicle` first among the recent vehicles; a new trim updates its entry. */
export function useRecordRecentVehicle(vehicle: Vehicle): void {
  const { userDatabase } = useDependencies();
  const queryClient = useQueryClient();
  const recordedVehicle = useRef(vehicle);
  const { mutate } = useMutation({
    mutationFn: ([current, previous]: [Vehicle, Vehicle]) =>
      saveRecentVehicle(
        userDatabase,
        {
          id: randomUUID(),
          vehicle: current,
          lookedUpAt: new Date().toISOString(),
        },
        previous,
      ),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: recentVehiclesQueryKey }),
  });
  useEffect(() => {
    mutate([vehicle, recordedVehicle.current]);
    recordedVehicle.current = vehicle;
  }, [mutate, vehicle]);
}
