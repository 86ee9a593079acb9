import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../shared/components';
import type { TabParams } from '../shared/navigation';
import { RADIUS, SPACE, TARGET, themedStyles, useColours } from '../shared/theme';

const ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Docks: 'warehouse',
  Favourites: 'star',
  Settings: 'cog',
};

// Four labels share the width of the screen, so they cannot grow far.
const LABEL_MAX_SCALE = 1.25;

/** The stock bar has a fixed height, which clips larger text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const ink = selected ? colours.tones.info.text : colours.muted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.content}>
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon name={ICONS[name]} colour={ink} />
              </View>
              <Text variant="small" colour={ink} maxScale={LABEL_MAX_SCALE}>
                {t(`common.tabs.${name}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colours.panel,
    borderTopWidth: 1,
    borderColor: colours.divider,
  },
  tab: { flex: 1, minHeight: TARGET.driving },
  content: { alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: SPACE.xs },
  pill: { paddingHorizontal: SPACE.md, paddingVertical: 3, borderRadius: RADIUS.pill },
  selected: { backgroundColor: colours.tones.info.tint },
}));
