import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  getFitment,
  getFitmentResult,
  listClipStyleModels,
} from '../database/catalog/fitmentRepository';
import { listUniversalAdhesives } from '../database/catalog/productRepository';
import type { Product } from '../domain/catalog';
import type { Vehicle } from '../domain/vehicle';
import { catalogQueryKey } from './useCatalogStatus';
import { useSettings } from './useSettings';

export function useFitment(vehicle: Vehicle) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'fitment', vehicle],
    queryFn: () => getFitment(catalogDatabase, vehicle),
  });
}

/** After `vehicle` changes, `data` and its own `vehicle` follow together. */
export function useFitmentResult(vehicle: Vehicle) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'fitmentResult', vehicle],
    queryFn: () => getFitmentResult(catalogDatabase, vehicle),
    placeholderData: keepPreviousData,
  });
}

export function useUniversalAdhesives() {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'universalAdhesives'],
    queryFn: () => listUniversalAdhesives(catalogDatabase),
  });
}

export function useClipStyleModels(clipStyleCode: string) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'clipStyleModels', clipStyleCode],
    queryFn: () => listClipStyleModels(catalogDatabase, clipStyleCode),
  });
}

/** Applies the lead-free setting to `products`. */
export function useLeadFilter(products: Product[]) {
  const visibleProducts = useSettings().leadFreeOnly
    ? products.filter(product => product.material !== 'lead')
    : products;
  return {
    visibleProducts,
    hiddenLeadCount: products.length - visibleProducts.length,
  };
}
