import { PixelRatio, ScrollView, View } from 'react-native';
import { Column, Divider, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { MONOSPACE } from '@/constants/monospace';
import { createStyles } from '@/hooks/useTheme';
import { readMarkdown } from '@/lib/assistant/readMarkdown';
import { viewFlow } from '@/lib/i18n/textFlow';
import { Spans } from './Spans';

const narrowestTable = (columns) => columns * 88 * PixelRatio.getFontScale();

/** Basic Markdown as native text, in the text's own direction. HTML stays text. */
export function Markdown({ text }) {
  const { tokens, direction } = readMarkdown(text);
  return (
    <View {...viewFlow(direction)}>
      <Blocks tokens={tokens} direction={direction} gap="md" />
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

function markerOf({ ordered, start, items }, index) {
  if (items[index].task) return items[index].checked ? '☑' : '☐';
  return ordered ? `${start + index}.` : '•';
}

function Block({ token, direction }) {
  const styles = useStyles();
  const line = ({ tokens, raw }, variant) => (
    <Text selectable variant={variant} direction={direction}>
      {tokens ? <Spans tokens={tokens} /> : raw.trim()}
    </Text>
  );

  switch (token.type) {
    case 'space':
    case 'checkbox':
      return null;
    case 'hr':
      return <Divider />;
    case 'heading':
      return line(token, 'heading');
    case 'code':
      return (
        <View {...viewFlow('ltr')}>
          <ScrollView horizontal tabIndex={0} style={styles.codeBox}>
            <Text
              selectable
              variant="detail"
              direction="ltr"
              style={styles.code}
            >
              {token.text}
            </Text>
          </ScrollView>
        </View>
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
                {markerOf(token, index)}
              </Text>
              <Blocks tokens={item.tokens} direction={direction} grow />
            </Row>
          ))}
        </Column>
      );
    case 'table':
      return (
        <ScrollView
          horizontal
          tabIndex={0}
          contentContainerStyle={[
            styles.table,
            { minWidth: narrowestTable(token.header.length) },
          ]}
        >
          {[token.header, ...token.rows].map((cells, row) => (
            <Row key={row} style={[styles.top, styles.tableRow]}>
              {cells.map((cell, column) => (
                <Column key={column} grow>
                  {line(cell, row === 0 ? 'label' : 'detail')}
                </Column>
              ))}
            </Row>
          ))}
        </ScrollView>
      );
    default:
      return line(token);
  }
}

const useStyles = createStyles((colors) => ({
  top: { alignItems: 'flex-start' },
  marker: { minWidth: SPACE.lg },
  codeBox: { borderRadius: RADIUS.sm, backgroundColor: colors.fill },
  code: { fontFamily: MONOSPACE, padding: SPACE.md },
  quote: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.fill,
  },
  table: { width: '100%', flexDirection: 'column' },
  tableRow: {
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
