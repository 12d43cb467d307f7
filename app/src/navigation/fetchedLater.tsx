import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { EmptyState, Loading } from '@/components/ui/EmptyState';

type Screens = typeof import('./laterScreens');
type Name = keyof Screens;

let screens: Screens | undefined;
const standIns = new Map<Name, ComponentType>();

export async function fetchLaterScreens(): Promise<Screens> {
  return (screens ??= await import('./laterScreens'));
}

// React's own lazy() would hold a screen back behind its spinner, and never try a failed download again.
function standInFor(name: Name): ComponentType {
  return function LaterScreen(props: object): ReactElement {
    const { data, isError, refetch } = useQuery({ queryKey: ['screens'], queryFn: fetchLaterScreens, enabled: !screens });
    const Screen = (screens ?? data)?.[name] as ComponentType | undefined;
    if (Screen) return <Screen {...props} />;
    if (!isError) return <Loading />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="The app has not finished downloading"
        action={{ title: 'Try again', onPress: () => void refetch() }}
      />
    );
  };
}

/** A screen whose code follows the first screen's. One name always gives the same component. */
export function fetchedLater<N extends Name>(name: N): Screens[N] {
  if (!standIns.has(name)) standIns.set(name, standInFor(name));
  return standIns.get(name) as Screens[N];
}
