import type { Hazard } from '@truck-nav/core';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { Text } from '../../../shared/components';
import { formatMetres, formatTonnes } from '../../../shared/format';
import { RADIUS, SIGN, SPACE } from '../../../shared/theme';

function plateOf({
  type,
  clearanceM,
  massLimitT,
  widthLimitM,
  lengthLimitM,
  exemption,
}: Hazard): [words: string, figure?: string] {
  if (clearanceM)
    return [
      t(type === 'overhead_wire' ? 'hazards.plate.overhead_wire' : 'hazards.plate.low_bridge'),
      formatMetres(clearanceM),
    ];
  if (massLimitT) return [t('hazards.plate.mass'), formatTonnes(massLimitT)];
  if (widthLimitM) return [t('hazards.plate.width'), formatMetres(widthLimitM)];
  if (lengthLimitM) return [t('hazards.plate.length'), formatMetres(lengthLimitM)];
  if (type === 'overhead_wire') return [t('hazards.plate.overhead_wire')];
  if (type !== 'restricted_road' || exemption === 'within_limits')
    return [t('hazards.plate.unknown')];
  return [t(exemption ? 'hazards.plate.local' : 'hazards.plate.ban')];
}

/** A picture of the sign, so it keeps its size. The words beside it scale. */
export function SignPlate({ hazard }: { hazard: Hazard }) {
  const [words, figure] = plateOf(hazard);
  return (
    <View
      accessible
      role="img"
      aria-label={[words, figure].filter(Boolean).join(' ')}
      style={styles.plate}
    >
      <View style={styles.border}>
        <Text
          variant={figure ? 'small' : 'label'}
          colour={SIGN.ink}
          maxScale={1}
          style={styles.words}
        >
          {words.replace(' ', '\n')}
        </Text>
        {figure && (
          <Text variant="title" colour={SIGN.ink} maxScale={1}>
            {figure}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { backgroundColor: SIGN.plate, borderRadius: RADIUS.sm + 2, padding: 2 },
  border: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 88,
    minHeight: 64,
    padding: SPACE.xs,
    borderWidth: 2.5,
    borderColor: SIGN.ink,
    borderRadius: RADIUS.sm,
  },
  words: { textAlign: 'center' },
});
