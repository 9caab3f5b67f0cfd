import { observable, ObservableHint, type OpaqueObject } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import type { MenuOptions } from "@/services/dialogs";
import { onSessionEnd } from "@/state/session";

// Opaque, because Legend State would treat each `onSelect` function as a computed value.
const menu$ = observable<OpaqueObject<MenuOptions> | null>(null);

export function showMenuSheet(options: MenuOptions): void {
  menu$.set(ObservableHint.opaque({ ...options }));
}

function cancelMenuSheet(): void {
  const menu = menu$.peek();
  menu$.set(null);
  menu?.onCancel?.();
}

onSessionEnd(cancelMenuSheet);

/** Draws the menu of `showMenuSheet`. Mount it once. */
export function MenuSheetHost(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const menu = useValue(menu$);
  if (!menu) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={cancelMenuSheet}
    >
      <View
        style={[styles.container, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={cancelMenuSheet} style={styles.backdrop} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {!!menu.title && (
            <AppText role="heading" variant="title" numberOfLines={2}>
              {menu.title}
            </AppText>
          )}
          <ScrollView>
            <ListGroup>
              {menu.actions.map((action, index) => (
                <ListRow
                  key={index}
                  title={action.label}
                  icon={action.icon}
                  isDestructive={action.isDestructive}
                  hasChevron={false}
                  onPress={() => {
                    menu$.set(null);
                    action.onSelect();
                  }}
                />
              ))}
            </ListGroup>
          </ScrollView>
          <Button label={t("common.cancel")} variant="secondary" onPress={cancelMenuSheet} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: spacing.xxxl },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: 20,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
  },
});
