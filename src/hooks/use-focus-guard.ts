import { NavigationContext } from "expo-router/react-navigation";
import { use } from "react";

/**
 * Returns `action` as a function that does nothing once another route is focused. The router acts on
 * the focused route, which is not the caller's after a double tap or a slow request.
 */
export function useFocusGuard<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => void,
): (...parameters: Parameters) => void {
  const navigation = use(NavigationContext);

  return (...parameters) => {
    if (!navigation || navigation.isFocused()) action(...parameters);
  };
}
