import { Tabs } from 'expo-router/js-tabs';
import { Icon, useIsCramped } from '@/components/ui';
import { TYPE } from '@/constants/layout';
import { TABS } from '@/constants/navigation';
import { createStyles, useColors } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

// In a browser the native tabs become a pill that covers the top of the page.
export function MainTabs({ badges }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isCramped = useIsCramped();

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.muted,
        tabBarShowLabel: !isCramped,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: !isCramped && styles.bar,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${name}`),
            tabBarBadge: badges[name],
            tabBarAccessibilityLabel: badges[name]
              ? t(`tabs.withBadge.${name}`, { total: badges[name] })
              : t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? 'brand' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 60, paddingTop: 2 },
  label: { ...TYPE.caption, flexShrink: 0, maxWidth: 'none' },
  badge: {
    backgroundColor: colors.brand,
    color: colors.onBrand,
    fontWeight: '600',
  },
}));
