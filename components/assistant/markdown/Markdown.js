import { Lexer } from 'marked';
import { View } from 'react-native';
import { Column, Divider, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { MONOSPACE } from '@/constants/monospace';
import { textDirection } from '@/domain/text';
import { createStyles } from '@/hooks/useTheme';
import { viewFlow } from '@/lib/i18n/textFlow';
import { Spans } from './Spans';

/** Basic Markdown as native text, in the text's own direction. HTML stays text. */
export function Markdown({ text }) {
  const direction = textDirection(text) ?? 'ltr';
  return (
    <View {...viewFlow(direction)}>
      <Blocks tokens={Lexer.lex(text)} direction={direction} gap="md" />
    </View>
  );
}

const Blocks = ({ tokens, direction, gap = 'xs', grow }) => (
  <Column gap={gap} grow={grow}>
    {tokens.map((token, index) => (
      <Block key={index} token={token} direction={direction} />
    ))}
  </Column>
);

function Block({ token, direction }) {
  const styles = useStyles();
  const line = ({ tokens, raw }, variant) => (
    <Text selectable variant={variant} direction={direction}>
      {tokens ? <Spans tokens={tokens} /> : raw.trim()}
    </Text>
  );

  switch (token.type) {
    case 'space':
      return null;
    case 'hr':
      return <Divider />;
    case 'heading':
      return line(token, 'heading');
    case 'code':
      return (
        <Text selectable variant="detail" direction="ltr" style={styles.code}>
          {token.text}
        </Text>
      );
    case 'blockquote':
      return (
        <View style={styles.quote}>
          <Blocks tokens={token.tokens} direction={direction} />
        </View>
      );
    case 'list':
      return (
        <Column gap="xs">
          {token.items.map((item, index) => (
            <Row key={index} style={styles.top}>
              <Text color="muted" direction={direction} style={styles.marker}>
                {token.ordered ? `${token.start + index}.` : '•'}
              </Text>
              <Blocks tokens={item.tokens} direction={direction} grow />
            </Row>
          ))}
        </Column>
      );
    case 'table':
      return (
        <View>
          {[token.header, ...token.rows].map((cells, row) => (
            <Row key={row} style={[styles.top, styles.tableRow]}>
              {cells.map((cell, column) => (
                <Column key={column} grow>
                  {line(cell, row === 0 ? 'label' : 'detail')}
                </Column>
              ))}
            </Row>
          ))}
        </View>
      );
    default:
      return line(token);
  }
}

const useStyles = createStyles((colors) => ({
  top: { alignItems: 'flex-start' },
  marker: { minWidth: SPACE.lg },
  code: {
    fontFamily: MONOSPACE,
    padding: SPACE.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.fill,
  },
  quote: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.fill,
  },
  tableRow: {
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
