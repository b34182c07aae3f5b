import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { TABS } from '@/constants/navigation';
import { useDirection } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const { Trigger } = NativeTabs;

/** `badges` maps a tab's name to the text on its badge. */
export function MainTabs({ badges }) {
  const { t } = useTranslation();
  const colors = useColors();
  // Untold, the bar on iOS follows the device's language and not the app's.
  const direction = useDirection();

  return (
    <NativeTabs
      tintColor={colors.brand}
      indicatorColor={colors.brandSoft}
      backgroundColor={colors.surface}
      labelVisibilityMode="labeled"
      // iOS cannot see the lists inside the tabs, and would leave the bar clear over them.
      disableTransparentOnScrollEdge
      unstable_nativeProps={{ direction }}
    >
      {TABS.map(({ name, icon, symbol }) => (
        <Trigger key={name} name={name}>
          <Trigger.Icon
            sf={symbol}
            src={<Trigger.VectorIcon family={MaterialIcons} name={icon} />}
          />
          <Trigger.Label>{t(`tabs.${name}`)}</Trigger.Label>
          <Trigger.Badge hidden={!badges[name]}>{badges[name]}</Trigger.Badge>
        </Trigger>
      ))}
    </NativeTabs>
  );
}
