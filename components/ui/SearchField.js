import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

/** `label` is both the placeholder and the spoken name. */
export function SearchField({ label, ...input }) {
  const { t } = useTranslation();

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      leading={<Icon name="search" color="muted" style={styles.icon} />}
      trailing={
        input.value ? (
          <IconButton
            icon="close"
            label={t('ui.clear')}
            color="muted"
            onPress={() => input.onChange('')}
          />
        ) : null
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginStart: SPACE.md, marginEnd: -SPACE.xs },
});
