import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useId, useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardEvents,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER, RADIUS, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { trackSheet } from '@/stores/overlays';
import { Directed } from './Directed';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const TALL = ['92%'];
const SLIDE = { duration: 220 };

/**
 * A bottom sheet as high as its content, which scrolls. A `tall` one has a fixed
 * height and holds a `SheetList`. The modal around it gives Android's back
 * button, the browser's Escape key and a focus trap.
 */
export function Sheet({ open, ...sheet }) {
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheet.title}
      onRequestClose={sheet.onClose}
    >
      <Directed>
        <SheetBody {...sheet} />
      </Directed>
    </Modal>
  );
}

function SheetBody({ title, tall, flush, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  useEffect(() => trackSheet(id), [id]);

  const heading = (
    <Row style={styles.heading}>
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        numberOfLines={2}
        style={styles.fill}
      >
        {title}
      </Text>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="muted"
        onPress={onClose}
      />
    </Row>
  );

  return (
    <GestureHandlerRootView style={styles.scrim}>
      {/* The sheet's own keyboard handling hears nothing in an Android modal. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={StyleSheet.absoluteFill}
          // Takes the first focus, which would else scroll to the unopened sheet.
          tabIndex={-1}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose
            enableOverDrag={false}
            overDragResistanceFactor={0}
            animationConfigs={SLIDE}
            enableDynamicSizing={!tall}
            snapPoints={tall ? TALL : undefined}
            topInset={insets.top + SPACE.xl}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onClose}
          >
            {tall ? (
              <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
                {heading}
                {children}
              </View>
            ) : (
              <Scroller>
                {heading}
                <View
                  style={[
                    !flush && styles.padded,
                    { paddingBottom: insets.bottom + GUTTER },
                  ]}
                >
                  {children}
                </View>
              </Scroller>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
      <ToastHost sheetId={id} />
    </GestureHandlerRootView>
  );
}

// The keyboard shrinks the sheet. What is typed in a long one is at its end.
function Scroller(props) {
  const scroller = useRef(null);
  useEffect(() => {
    const listener = KeyboardEvents.addListener('keyboardDidShow', () =>
      scroller.current?.scrollToEnd()
    );
    return () => listener.remove();
  }, []);

  return (
    <BottomSheetScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

// The library's own background and handle speak English whatever the language.
function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1, minWidth: 0 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  heading: {
    paddingStart: GUTTER,
    paddingEnd: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
  padded: { paddingHorizontal: GUTTER, gap: SPACE.lg },
}));
