import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { usePlatform } from '../hooks/usePlatform';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { CallsScreen } from '../screens/Calls/CallsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { telephony } = usePlatform();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      {telephony && <Tab.Screen name="Calls" component={CallsScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
