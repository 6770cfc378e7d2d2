// A tab's stack of screens, alone or beside a list.
import { Stack } from 'expo-router';
import get from 'lodash/get';
import isEmpty from 'lodash/isEmpty';
import { type ComponentProps, type ComponentType, memo } from 'react';

import type { ListProps } from '@/frames/list/ListScreen';
import { type ListPath, StackContext, type StackPath } from '@/frames/navigation';
import { useMemory } from '@/state/memory';
import { Panes } from '@/ui/Panes';
import { useLayout } from '@/ui/useLayout';
import { useReducedMotion } from '@/ui/useReducedMotion';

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

type WithList = { List: ComponentType<ListProps> };

/** The stack's layout runs on every step in the stack, and most leave the list as it is. */
const SteadyList = memo(function SteadyList({ List, openId }: WithList & ListProps) {
  return <List key={useMemory().id} openId={openId} />;
});

export function ListStack({ path, List }: WithList & { path: ListPath }) {
  const { isWide } = useLayout();
  return (
    <TabStack
      path={path}
      layout={({ state, children }) => {
        const opened = isWide ? state.routes.find((route) => route.name === '[id]') : undefined;
        const { name: top, params } = state.routes[state.index] ?? {};
        const openId = (opened?.params as { id?: string } | undefined)?.id;
        return (
          <Panes
            front={top === 'index' ? 'list' : 'detail'}
            isListFolded={top === 'trials' || get(params, 'kind') === 'day'}
            list={<SteadyList List={List} openId={openId} />}
          >
            {children}
          </Panes>
        );
      }}
    />
  );
}
