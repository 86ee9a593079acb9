import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE, themedStyles } from '../theme';
import { Panel } from './Panel';
import { Text } from './Text';

interface Props {
  title: string;
  onDismiss(): void;
  /** The content, ending with its buttons. */
  children: ReactNode;
}

/** A question that holds the screen until it is answered. Render it only while it is asked. */
export function Dialog({ title, onDismiss, children }: Props) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <SafeAreaView style={styles.scrim}>
        <Panel style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title" maxScale={1.5}>
              {title}
            </Text>
            {children}
          </ScrollView>
        </Panel>
      </SafeAreaView>
    </Modal>
  );
}

const useStyles = themedStyles(colours => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.md,
    backgroundColor: colours.scrim,
  },
  panel: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 },
  content: { gap: SPACE.md, padding: SPACE.md },
}));
