import { TopTabs } from 'expo-router/js-top-tabs';
import { StyleSheet } from 'react-native';
import { TYPE } from '@/constants/layout';
import { createStyles, useColors } from '@/hooks/useTheme';
import { useIsCramped } from './useIsCramped';

/** Top tabs over the routes beside a `_layout.js`. `tabs` are `{ name, title, ...options }`. */
export function SectionTabs({ tabs, ...options }) {
  const styles = useStyles();
  const colors = useColors();
  const isCramped = useIsCramped();

  return (
    <TopTabs
      screenOptions={{
        lazy: true,
        tabBarScrollEnabled: isCramped,
        tabBarItemStyle: isCramped ? styles.fitted : undefined,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.muted,
        tabBarPressColor: colors.brandSoft,
        tabBarStyle: styles.bar,
        tabBarLabelStyle: styles.label,
        tabBarIndicatorStyle: styles.indicator,
        ...options,
      }}
    >
      {tabs.map(({ name, ...tab }) => (
        <TopTabs.Screen key={name} name={name} options={tab} />
      ))}
    </TopTabs>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    boxShadow: 'none',
    elevation: 0,
  },
  fitted: { width: 'auto' },
  label: TYPE.label,
  indicator: { height: 3, backgroundColor: colors.brand },
}));
