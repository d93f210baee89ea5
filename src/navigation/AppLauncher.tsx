import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { LoadBoundary } from '../components/common/LoadBoundary';
import { Screen } from '../components/layout/Screen';
import { useServices, useStores } from '../context/AppContext';
import { useLaunchRecords } from '../context/useLaunchRecords';
import { FONT_ASSETS } from '../styles/fontAssets';
import { combineLoadStates } from '../utils/loadState';
import { RootNavigator } from './RootNavigator';

/** Loads the fonts and the records that every screen needs, and then shows the navigator. */
export function AppLauncher() {
  const { files } = useServices();
  const { access } = useStores();
  const { sources, isFirstLaunch } = useLaunchRecords();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  const { status } = combineLoadStates(sources);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  useEffect(() => {
    files.removeTemporaryFiles();
  }, [files]);

  useEffect(() => {
    access.refreshInBackground();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') access.refreshInBackground();
    });
    return () => subscription.remove();
  }, [access]);

  if (isLoading) return null;
  if (status === 'ready') return <RootNavigator isFirstLaunch={isFirstLaunch} />;
  return (
    <Screen>
      <LoadBoundary sources={sources} />
    </Screen>
  );
}
