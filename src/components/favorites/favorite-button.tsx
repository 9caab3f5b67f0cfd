import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { useFavorite } from "@/hooks/favorites/use-favorite";

type FavoriteButtonProps = {
  listingId: string;
  variant?: "surface" | "ghost" | "onPhoto";
  style?: StyleProp<ViewStyle>;
};

export function FavoriteButton({ listingId, variant, style }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavorite(listingId);
  const activeColor = variant === "onPhoto" ? "accent" : "accentText";

  return (
    <IconButton
      icon={isFavorite ? "heart" : "heart-outline"}
      label={isFavorite ? t("favorites.remove") : t("favorites.add")}
      variant={variant}
      color={isFavorite ? activeColor : undefined}
      onPress={toggleFavorite}
      style={style}
    />
  );
}
