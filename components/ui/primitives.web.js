import { use } from 'react';
import { StyleSheet, Text, useLocaleContext, View } from 'react-native-web';
import TextAncestorContext from 'react-native-web/dist/exports/Text/TextAncestorContext';

// react-native-web readies every view and text for gestures, refs and measuring.
// These skip that when no prop asks for it, and are the library's own otherwise.

const hasAny = (props) => Object.keys(props).length > 0;

export function Box(props) {
  const { direction } = useLocaleContext();
  const isInText = use(TextAncestorContext);
  const {
    style,
    children,
    role,
    testID,
    accessible: _phonesOnly,
    'aria-label': label,
    'aria-hidden': isHidden,
    ...others
  } = props;
  if (isInText || hasAny(others)) return <View {...props} />;
  const [className, inline] = StyleSheet([styles.box$raw, style], {
    writingDirection: direction,
  });

  return (
    <div
      className={className}
      style={inline}
      role={role}
      aria-label={label}
      aria-hidden={isHidden}
      data-testid={testID}
    >
      {children}
    </div>
  );
}

function clampTo(lines) {
  if (lines > 1) return [{ WebkitLineClamp: lines }, styles.someLines];
  return lines === 1 && styles.oneLine;
}

export function BareText(props) {
  const isInText = use(TextAncestorContext);
  const {
    style,
    children,
    dir,
    numberOfLines,
    allowFontScaling: _phonesOnly,
    ...others
  } = props;
  if (typeof children === 'object' || hasAny(others))
    return <Text {...props} />;
  const Tag = isInText ? 'span' : 'div';
  const [className, inline] = StyleSheet(
    [
      isInText ? styles.inner$raw : styles.words$raw,
      clampTo(numberOfLines),
      style,
    ],
    { writingDirection: dir }
  );

  return (
    <Tag className={className} style={inline} dir={dir}>
      {children}
    </Tag>
  );
}

// The defaults of View and Text. `$raw` makes each one class that any style overrides.
const BASE = {
  border: '0 solid black',
  boxSizing: 'border-box',
  position: 'relative',
};
const CLAMPED = { maxWidth: '100%', textOverflow: 'ellipsis' };
const styles = StyleSheet.create({
  box$raw: {
    ...BASE,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    minWidth: 0,
    minHeight: 0,
    zIndex: 0,
  },
  words$raw: {
    ...BASE,
    font: '14px System',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  inner$raw: BASE,
  oneLine: {
    ...CLAMPED,
    overflow: 'hidden',
    whiteSpace: 'nowrap',
    wordWrap: 'normal',
  },
  someLines: {
    ...CLAMPED,
    display: '-webkit-box',
    // Chromium puts the ellipsis past the edge of a line that is aligned to its end.
    // Dropping the line's last space shortens that overhang.
    overflowY: 'clip',
    whiteSpace: 'pre-line',
    WebkitBoxOrient: 'vertical',
  },
});
