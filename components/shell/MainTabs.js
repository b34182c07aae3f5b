import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { useTranslation } from 'react-i18next';
import { TABS } from '@/constants/navigation';
import { useColors } from '@/hooks/useTheme';

const { Trigger } = NativeTabs;

/** `badges` maps a tab's name to the text on its badge. */
export function MainTabs({ badges }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <NativeTabs
      tintColor={colors.brand}
      indicatorColor={colors.brandSoft}
      backgroundColor={colors.surface}
      labelVisibilityMode="labeled"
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
