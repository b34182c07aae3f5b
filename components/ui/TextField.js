import { useState } from 'react';
import { textLength } from '@/domain/text';
import { useTranslation } from '@/hooks/useTranslation';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { Text } from './Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const KINDS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  number: { inputMode: 'numeric' },
};

/** `kind` picks the keypad and autofill. `max` shows a live counter. */
export function TextField({ label, hint, error, kind, max, style, ...input }) {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      style={style}
      counter={max && <Counter value={input.value} max={max} />}
    >
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        secureTextEntry={isSecret && !isRevealed}
        trailing={
          isSecret && (
            <IconButton
              icon={isRevealed ? 'visibility-off' : 'visibility'}
              label={t(isRevealed ? 'ui.conceal' : 'ui.reveal')}
              color="muted"
              onPress={() => setRevealed(!isRevealed)}
            />
          )
        }
        {...KINDS[kind]}
        {...input}
      />
    </FieldFrame>
  );
}

function Counter({ value, max }) {
  const length = textLength((value ?? '').trim());
  return (
    <Text
      variant="detail"
      color={length > max ? 'danger' : 'muted'}
      direction="ltr"
    >
      {`${length} / ${max}`}
    </Text>
  );
}
