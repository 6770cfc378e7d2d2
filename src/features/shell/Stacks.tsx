// A tab's stack of screens, alone or beside a list.
import { Stack } from 'expo-router';
import isEmpty from 'lodash/isEmpty';
import type { ComponentProps, ComponentType } from 'react';

import { Panes } from '@/ui/Panes';
import { useLayout } from '@/ui/useLayout';
import { useReducedMotion } from '@/ui/useReducedMotion';

import { type ListPath, StackContext, type StackPath } from './navigation';

interface StackProps {
  path: StackPath;
  layout?: ComponentProps<typeof Stack>['layout'];
}

export function TabStack({ path, layout }: StackProps) {
  const { isWide } = useLayout();
  const animation = useReducedMotion() || isWide ? 'none' : 'default';
  return (
    <StackContext value={path}>
      <Stack
        layout={layout}
        screenOptions={{ headerShown: false, animation }}
        screenListeners={({ route, navigation }) => ({
          // A link hands its parameters to the screen beneath it too, where they would show in the address.
          focus: () =>
            route.name === 'index' && !isEmpty(route.params) && navigation.replaceParams({}),
        })}
      />
    </StackContext>
  );
}

export interface ListProps {
  /** The record whose detail is showing beside the list. */
  openId?: string;
}

export function ListStack({ path, List }: { path: ListPath; List: ComponentType<ListProps> }) {
  const { isWide } = useLayout();
  return (
    <TabStack
      path={path}
      layout={({ state, children }) => {
        const opened = isWide ? state.routes.find((route) => route.name === '[id]') : undefined;
        const front = state.routes[state.index]?.name === 'index' ? 'list' : 'detail';
        return (
          <Panes front={front} list={<List openId={(opened?.params as { id?: string })?.id} />}>
            {children}
          </Panes>
        );
      }}
    />
  );
}
