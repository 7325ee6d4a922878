import { Tabs } from 'expo-router/js-tabs';
import { TAB_ICONS, TabBar } from '../../components/shell/TabBar';
import { TopBar } from '../../components/shell/TopBar';
import { Backdrop } from '../../components/ui/Backdrop';

const tabLayout = ({ children }) => (
  <Backdrop>
    <TopBar />
    {children}
  </Backdrop>
);

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={tabLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
