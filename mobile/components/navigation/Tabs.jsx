import { TabRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { useState } from 'react';
import { View } from 'react-native';
import { IsInTabContext } from '../../hooks/useBottomClearance';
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

  return (
    <NavigationContent>
      {/* As a sidebar the bar is still the last child: moving the screens would reset their scroll. */}
      <View className="flex-1 flex-row-reverse">
        <View className="flex-1">
          <IsInTabContext value>
            {visited.map(({ key }) => (
              <Layer key={key} isShown={key === openKey}>
                {descriptors[key].render()}
              </Layer>
            ))}
          </IsInTabContext>
        </View>
        <TabBar tabs={tabs} state={state} navigation={navigation} />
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
