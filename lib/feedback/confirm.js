import { Alert } from 'react-native';
import { i18n } from '@/lib/i18n';

/** Asks in the system's dialog. Resolves to whether the user agreed. */
export const confirm = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}) =>
  new Promise((resolve) => {
    const decline = () => resolve(false);
    Alert.alert(
      title,
      message,
      [
        {
          text: cancelLabel ?? i18n.t('common.cancel'),
          style: 'cancel',
          onPress: decline,
        },
        {
          text: confirmLabel,
          style: destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: decline }
    );
  });
