import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DependenciesContext } from '../../context/DependenciesContext';
import { useLanguageSetting } from '../../hooks/useLanguageSetting';
import { useStorage } from '../../hooks/useStorage';
import { CatalogSync } from '../../services/CatalogSync';
import type { AppDependencies } from '../../services/dependencies';
import { fontAssets } from '../../theme';
import { RecoveryView } from './RecoveryView';

interface StartupGateProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Holds the splash screen until fonts and storage are ready. It awaits no network. */
export function StartupGate({ dependencies, children }: StartupGateProps) {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { catalogDatabase, userDatabase, hasSettings, isError, retry } =
    useStorage(dependencies.sqlDriver);
  useLanguageSetting();

  const contextValue = useMemo(
    () =>
      catalogDatabase &&
      userDatabase && {
        ...dependencies,
        catalogDatabase,
        userDatabase,
        catalogSync: new CatalogSync(catalogDatabase, dependencies.catalogApi),
      },
    [dependencies, catalogDatabase, userDatabase],
  );
  const isSettled =
    (areFontsLoaded || fontError !== null) &&
    hasSettings &&
    (isError || contextValue !== undefined);

  useEffect(() => {
    if (isSettled) {
      SplashScreen.hide();
    }
  }, [isSettled]);

  if (!isSettled) {
    return null;
  }
  if (!contextValue) {
    return (
      <RecoveryView
        icon="database-alert-outline"
        title={t('common.storageFailed.title')}
        message={t('common.storageFailed.message')}
        actionLabel={t('common.retry')}
        onAction={retry}
      />
    );
  }
  return (
    <DependenciesContext value={contextValue}>{children}</DependenciesContext>
  );
}
