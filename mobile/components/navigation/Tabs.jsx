import { TabRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { IsInTabContext } from '../../hooks/useBottomClearance';
import { useIsWide } from '../../hooks/useIsWide';
import { Layer } from '../Layer';
import { TabBar } from './TabBar';

function TabNavigator({ id, tabs, children }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    id,
    children,
  });
  const openKey = state.routes[state.index].key;
  const [visitedKeys, setVisitedKeys] = useState([openKey]);
  if (!visitedKeys.includes(openKey)) setVisitedKeys([...visitedKeys, openKey]);
  const visited = state.routes.filter(({ key }) => visitedKeys.includes(key));
  const isWide = useIsWide();
  const bar = <TabBar tabs={tabs} state={state} navigation={navigation} />;

  // A field in the tab that is left stays mounted, and would keep the keyboard.
  useEffect(() => Keyboard.dismiss(), [openKey]);

  return (
    <NavigationContent>
      <View className="flex-1 flex-row">
        {isWide ? bar : null}
        <View className="flex-1">
          <IsInTabContext value>
            {visited.map(({ key }) => (
              <Layer key={key} isShown={key === openKey}>
                {descriptors[key].render()}
              </Layer>
            ))}
          </IsInTabContext>
        </View>
        {isWide ? null : bar}
      </View>
    </NavigationContent>
  );
}

const RoutedTabs = withLayoutContext(TabNavigator);

/**
 * The screens of `tabs`, each `{ name, title, icon, badge }`, with their bar. The router's own tabs
 * draw a header frame and an animated view for every tab again, twice at each move.
 */
export function Tabs({ tabs }) {
  return (
    <RoutedTabs tabs={tabs}>
      {tabs.map(({ name }) => (
        <RoutedTabs.Screen key={name} name={name} />
      ))}
    </RoutedTabs>
  );
}
