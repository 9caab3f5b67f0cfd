import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorCode } from "@/api/errors";
import { FieldFrame } from "@/components/form/field-frame";
import { AppText } from "@/components/ui/app-text";
import { AppTextInput } from "@/components/ui/app-text-input";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Panel } from "@/components/ui/panel";
import { Slider } from "@/components/ui/slider";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useDevicePostcode } from "@/hooks/use-device-postcode";
import { useFormField } from "@/hooks/use-form-field";
import { usePostcodeQuery } from "@/hooks/use-postcode-query";
import { formatDistance } from "@/utils/format-number";

const UNLIMITED_RADIUS = Infinity;
const RADIUS_STEPS_KM = [10, 20, 30, 50, 75, 100, 150, 200, 300, 500, UNLIMITED_RADIUS];

export function LocationFilterField(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const postcodeField = useFormField<string>("postcode");
  const radiusField = useFormField<number | null>("radiusKm");
  const postcodeQuery = usePostcodeQuery(postcodeField.value || account.postcode);
  const { requestPostcode, isLocating, fallbackNote, clearFallbackNote } = useDevicePostcode(
    postcodeField.setValue,
  );

  const isPostcodeUnknown = getErrorCode(postcodeQuery.error) === "postcode_unknown";
  const error = isPostcodeUnknown ? t("errors.postcode_unknown") : postcodeField.error;

  return (
    <FieldFrame label={t("market.filter.radius")} hint={fallbackNote} error={error}>
      <Panel isPadded={false} hasError={!!error}>
        <View style={styles.postcodeRow}>
          <Icon name="map-marker-outline" color="textSecondary" />
          <AppTextInput
            aria-label={t("common.postcode")}
            accessibilityHint={error}
            placeholder={account.postcode}
            inputMode="numeric"
            autoComplete="postal-code"
            selectTextOnFocus
            value={postcodeField.value}
            onChangeText={(text) => {
              clearFallbackNote();
              postcodeField.setValue(text);
            }}
            onBlur={postcodeField.markTouched}
            style={styles.input}
          />
          <AppText color="textSecondary" numberOfLines={1} style={styles.city}>
            {postcodeQuery.data?.city}
          </AppText>
          <IconButton
            icon="crosshairs-gps"
            label={t("market.location.action")}
            variant="ghost"
            color="accentText"
            isLoading={isLocating}
            onPress={requestPostcode}
          />
        </View>
        <Divider />
        <Slider
          label={t("market.filter.radius")}
          steps={RADIUS_STEPS_KM}
          value={radiusField.value ?? UNLIMITED_RADIUS}
          onChange={(radiusKm) =>
            radiusField.setValue(radiusKm === UNLIMITED_RADIUS ? null : radiusKm)
          }
          formatValue={(radiusKm) =>
            radiusKm === UNLIMITED_RADIUS
              ? t("market.filter.unlimitedRadius")
              : formatDistance(radiusKm)
          }
          style={styles.slider}
        />
      </Panel>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  postcodeRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  input: { flex: 1, minHeight: 48, paddingHorizontal: spacing.sm, fontWeight: "600" },
  city: { maxWidth: "40%" },
  slider: { paddingHorizontal: spacing.rowInset, paddingVertical: spacing.xs },
});
