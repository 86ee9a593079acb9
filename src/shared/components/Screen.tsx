import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE, TARGET, useColours } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  onBack?(): void;
  /** A control at the end of the title bar. */
  action?: ReactNode;
  /** Scrolls and pads the children. Leave it out when they hold a list of their own. */
  scroll?: boolean;
  /** The tab bar already keeps its screens clear of the home bar. */
  inTabs?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const TITLE_MAX_SCALE = 1.5;
const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

/** A screen with no map: clear of the system's bars and of the keyboard. */
export function Screen({ title, onBack, action, scroll, inTabs, footer, children }: Props) {
  const { t } = useTranslation();
  const { ground } = useColours();
  return (
    <SafeAreaView
      edges={inTabs ? TAB_EDGES : undefined}
      style={[styles.fill, { backgroundColor: ground }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {(title || onBack) && (
          <View style={[styles.bar, onBack && styles.barWithBack]}>
            {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
            <View style={styles.fill}>
              {title ? (
                <Text role="heading" variant="title" maxScale={TITLE_MAX_SCALE}>
                  {title}
                </Text>
              ) : null}
            </View>
            {action}
          </View>
        )}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TARGET.driving + SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  barWithBack: { paddingLeft: SPACE.xs },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
