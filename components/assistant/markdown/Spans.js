import { Text } from 'react-native';
import { MONOSPACE } from '@/constants/monospace';
import { createStyles } from '@/hooks/useTheme';

/** Inline tokens as nested text, which inherits its size and colour. */
export function Spans({ tokens }) {
  const styles = useStyles();

  function draw(token) {
    if (token.type === 'br') return '\n';
    if (token.type === 'checkbox') return null;
    // A model invents addresses, so they are shown whole and not made into links.
    if (token.href && token.href !== token.text && token.raw !== token.text)
      return `${token.text} (${token.href})`;
    return token.tokens ? (
      <Spans tokens={token.tokens} />
    ) : (
      (token.text ?? token.raw)
    );
  }

  return tokens.map((token, index) => (
    <Text key={index} style={styles[token.type]}>
      {draw(token)}
    </Text>
  ));
}

const useStyles = createStyles((colors) => ({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  codespan: { fontFamily: MONOSPACE, backgroundColor: colors.fill },
}));
