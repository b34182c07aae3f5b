import {
  ListRow,
  Notice,
  OptionRow,
  ScreenHeader,
  ScrollScreen,
  SwitchRow,
} from '@/components/ui';
import { MESSAGE_POLICIES } from '@/domain/accounts';
import { useMe } from '@/hooks/accounts/useMe';
import { usePreference } from '@/hooks/accounts/usePreference';
import { useOnline } from '@/hooks/useOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { SettingsGroup } from './SettingsGroup';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const isOnline = useOnline();
  const policy = usePreference('messagePolicy');

  return (
    <ScrollScreen>
      <ScreenHeader title={t('profile.tiles.privacy')} />
      <SettingsGroup title={t('privacy.visibility')}>
        <PrivacySwitch name="findable" />
        <PrivacySwitch name="showOnline" />
        <PrivacySwitch name="readReceipts" />
        <ListRow
          icon="visibility"
          title={t('privacy.preview')}
          href={`/people/${me.id}`}
        />
      </SettingsGroup>
      <SettingsGroup role="radiogroup" title={t('privacy.messagePolicy')}>
        {MESSAGE_POLICIES.map((value) => (
          <OptionRow
            key={value}
            title={t(`privacy.${value}`)}
            subtitle={t(`privacy.${value}Hint`)}
            lines={0}
            selected={value === policy.value}
            disabled={!isOnline}
            onPress={() => policy.onChange(value)}
          />
        ))}
      </SettingsGroup>
      <Notice icon="lock" message={t('privacy.contactDetails')} />
    </ScrollScreen>
  );
}

function PrivacySwitch({ name }) {
  const { t } = useTranslation();
  const preference = usePreference(name);
  return (
    <SwitchRow
      padded
      needsNetwork
      label={t(`privacy.${name}`)}
      hint={t(`privacy.${name}Hint`)}
      {...preference}
    />
  );
}
