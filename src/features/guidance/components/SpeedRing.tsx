import { useTranslation } from 'react-i18next';
import { Panel, Text } from '../../../shared/components';
import { RADIUS, SPACE, themedStyles } from '../../../shared/theme';
import { useGuidanceStore } from '../../../store/guidanceStore';

export function SpeedRing() {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = useGuidanceStore(({ live, pace }) =>
    Math.round(((live?.state.progress.fix?.speedMps ?? 0) * 3.6) / pace),
  );
  return (
    <Panel accessible role="img" aria-label={t('guidance.speed', { value })} style={styles.ring}>
      <Text variant="title" maxScale={1}>
        {value}
      </Text>
      <Text variant="small" muted maxScale={1} style={styles.unit}>
        {t('guidance.kmh')}
      </Text>
    </Panel>
  );
}

const useStyles = themedStyles(colours => ({
  ring: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colours.accent,
    pointerEvents: 'none',
  },
  unit: { marginTop: -SPACE.xs },
}));
