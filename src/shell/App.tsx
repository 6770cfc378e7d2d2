// The root of the app: providers, then the stack that holds the tabs and any editor above them.
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import '@/device/browserHistory';
import { DamageDialog } from '@/features/backup/DamageDialog';
import { RestoreInProgress } from '@/features/backup/RestoreInProgress';
import { i18n } from '@/i18n';
import { MemoryProvider } from '@/state/memory';
import { useOpening, useRecordsNoted } from '@/state/opening';
import { useCatchUp } from '@/state/queries';
import { ReminderKeeper } from '@/state/reminders';
import { RestoreProvider } from '@/state/restoreFlow';
import { TodayProvider } from '@/state/today';
import { WorkspaceProvider } from '@/state/WorkspaceProvider';
import { DialogHost } from '@/ui/Dialogs';
import { ColoursProvider, useColours } from '@/ui/styles';
import { useAppFonts } from '@/ui/useAppFonts';

import { AppToasts } from './AppToasts';
import { CannotOpen } from './CannotOpen';

void preventAutoHideAsync();

// Screens paint their own page, so that a list can show through the empty stack above it.
const seeThrough = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

const sheetOptions = { presentation: 'transparentModal', animation: 'none' } as const;

function Screens({ onStartAgain }: { onStartAgain(): Promise<void> }) {
  useCatchUp();
  useRecordsNoted();
  return (
    <ThemeProvider value={seeThrough}>
      <DialogHost>
        <DamageDialog onStartAgain={onStartAgain}>
          <Stack
            screenOptions={({ route }) => ({
              headerShown: false,
              ...(route.name.startsWith('edit/') && sheetOptions),
            })}
          />
        </DamageDialog>
      </DialogHost>
      <RestoreInProgress />
      <AppToasts />
    </ThemeProvider>
  );
}

function Launch() {
  const launch = useOpening();
  const { opening } = launch;
  const isReady = useAppFonts() && opening.status !== 'opening';
  const backgroundColor = useColours().page;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return (
    <View style={{ flex: 1, backgroundColor }}>
      {isReady && opening.status !== 'open' && <CannotOpen {...launch} />}
      {isReady && opening.status === 'open' && (
        <WorkspaceProvider database={opening.database}>
          <TodayProvider>
            <MemoryProvider>
              <RestoreProvider>
                <ReminderKeeper>
                  <Screens onStartAgain={launch.startAgain} />
                </ReminderKeeper>
              </RestoreProvider>
            </MemoryProvider>
          </TodayProvider>
        </WorkspaceProvider>
      )}
    </View>
  );
}

export function App() {
  return (
    <I18nextProvider i18n={i18n}>
      <ColoursProvider>
        <StatusBar style="auto" />
        <Launch />
      </ColoursProvider>
    </I18nextProvider>
  );
}
