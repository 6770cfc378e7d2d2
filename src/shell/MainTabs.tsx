// The five tabs. They keep every screen clear of the status bar and of a notch at either side.
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openBackup } from '@/frames/navigation';
import { useFreshStart } from '@/state/opening';
import { useReminderTaps } from '@/state/reminders';
import type { IconName } from '@/ui/Icon';
import { useColours } from '@/ui/styles';
import { TabBar } from '@/ui/TabBar';

const ICONS = {
  makes: 'book-open',
  wheels: 'pie-chart',
  caves: 'thermometer',
  tasks: 'check-circle',
  more: 'more-horizontal',
} satisfies Record<string, IconName>;

type TabName = keyof typeof ICONS;

const TABS = Object.keys(ICONS) as TabName[];

type BarProps = Pick<BottomTabBarProps, 'navigation'> & { active?: string };

/** Given only the active tab, so that a step within a tab does not redraw it. */
const Bar = memo(function Bar({ navigation, active }: BarProps) {
  const { t } = useTranslation();

  const open = (name: TabName) => {
    const route = navigation.getState().routes.find((each) => each.name === name);
    if (!route) return;
    // The tab's stack hears this, and returns to its list if it was already showing.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (name !== active) navigation.navigate(route.name);
  };

  return (
    <TabBar
      tabs={TABS.map((name) => ({
        label: t(`tabs.${name}`),
        icon: ICONS[name],
        isActive: name === active,
        onPress: () => open(name),
      }))}
    />
  );
});

export function MainTabs() {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColours().page;
  useReminderTaps();
  useFreshStart(openBackup);
  return (
    <Tabs
      backBehavior="fullHistory"
      // Edge to edge, neither platform makes room for the keyboard by itself.
      screenLayout={({ children }) => (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      )}
      tabBar={({ navigation, state }) => (
        <Bar navigation={navigation} active={state.routes[state.index]?.name} />
      )}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
      }}
    >
      {TABS.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
