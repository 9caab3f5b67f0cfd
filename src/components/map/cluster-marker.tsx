import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { MapCluster } from "@/api/generated";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { formatShortDayAndMonth } from "@/utils/format-date";
import {
  formatMarkerCount,
  getLayerCounts,
  STYLES_BY_LAYER,
  type LayerCount,
} from "@/utils/map-layers";

/** The server keeps markers this far apart. Android clips whatever is drawn outside. */
const MARKER_SIZE = 60;
const BADGE_SIZE = 21;

type LayerDiscProps = LayerCount & { size: number; style?: StyleProp<ViewStyle> };

function getDiscSize(count: number): number {
  return Math.min(52, Math.round(36 + 5 * Math.log10(count)));
}

function LayerDisc({ layer, count, size, style }: LayerDiscProps): ReactElement {
  const { colors } = useTheme();
  const { icon, background, foreground } = STYLES_BY_LAYER[layer];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors.surface };

  return (
    <View style={[styles.disc, colorStyle, { width: size, height: size }, style]}>
      {count === 1 ? (
        <Icon
          name={icon}
          size={Math.round(size * 0.53)}
          color={foreground}
          allowFontScaling={false}
        />
      ) : (
        <AppText variant="figureSmall" color={foreground} allowFontScaling={false}>
          {formatMarkerCount(count)}
        </AppText>
      )}
    </View>
  );
}

/** A disc for the cluster's first layer, with a badge for each further layer. */
export function ClusterMarker({ cluster }: { cluster: MapCluster }): ReactElement {
  const { colors } = useTheme();
  const [primary, ...others] = getLayerCounts(cluster);

  return (
    <View style={styles.marker}>
      {primary && <LayerDisc {...primary} size={getDiscSize(primary.count)} />}
      {others.map(({ layer }, index) => (
        <LayerDisc
          key={layer}
          layer={layer}
          count={1}
          size={BADGE_SIZE}
          style={[styles.badge, index === 0 ? styles.firstBadge : styles.secondBadge]}
        />
      ))}
      {primary?.layer === "expos" && cluster.firstExpoDate && (
        <View style={[styles.date, { backgroundColor: colors.surface }]}>
          <AppText variant="small" color="info" allowFontScaling={false} style={styles.dateText}>
            {formatShortDayAndMonth(cluster.firstExpoDate)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const SHADOW = "0 1px 3px rgba(20, 16, 11, 0.35)";

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    boxShadow: SHADOW,
  },
  badge: { position: "absolute", top: 2 },
  firstBadge: { right: 3 },
  secondBadge: { left: 3 },
  date: {
    position: "absolute",
    bottom: 3,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: SHADOW,
  },
  dateText: { fontSize: 10, fontWeight: "700" },
});
