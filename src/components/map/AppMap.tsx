import { useIsFocused } from '@react-navigation/native';
import { createContext, createElement, useContext, type ReactElement } from 'react';

import type { MapComponent, MapViewProps } from './types';

export const MapContext = createContext<MapComponent | null>(null);

/** The map that the entry point handed to the app. */
export function AppMap(props: MapViewProps): ReactElement | null {
  const component = useContext(MapContext);
  const isHidden = !useIsFocused();
  return component && createElement(component, { ...props, isHidden });
}
