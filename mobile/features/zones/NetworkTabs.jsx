import { Tabs } from 'expo-router/js-tabs';
import { Blocks, House, Sparkles, Users, Workflow } from '../../components/icons';
import { TabBar } from '../../components/TabBar';
import { colors } from '../../constants/theme';

const TABS = [
    { name: 'scenes', title: 'Scenes', icon: Sparkles },
    { name: 'rules', title: 'Rules', icon: Workflow },
    { name: 'index', title: 'Zones', icon: House },
    { name: 'members', title: 'Members', icon: Users },
    { name: 'add-ons', title: 'Add-ons', icon: Blocks },
];

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.screenBackground } };

export function NetworkTabs() {
    return (
        <Tabs
            initialRouteName="index"
            backBehavior="history"
            screenOptions={SCREEN_OPTIONS}
            tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        >
            {TABS.map(({ name, title, icon: Icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{ title, tabBarIcon: (iconProps) => <Icon {...iconProps} /> }}
                />
            ))}
        </Tabs>
    );
}
