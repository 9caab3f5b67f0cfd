import type { ExpoConfig } from "expo/config";

const APP_ID = "app.sonnenplatz";
const LIGHT_BACKGROUND = "#FAF5EA";
const DARK_BACKGROUND = "#14100B";
const CAMERA_PERMISSION_TEXT =
  "Sonnenplatz nutzt die Kamera, um deine Tiere zu fotografieren und QR-Codes zu scannen.";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
/** The API host also serves the `/share/` pages, whose links open the app. That needs HTTPS. */
const linkHosts = apiUrl?.startsWith("https://") ? [new URL(apiUrl).hostname] : undefined;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
/** The plugin only uploads source maps and symbols, and fails the build if it has no token. */
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : [];

const config: ExpoConfig = {
  name: "Sonnenplatz",
  slug: "sonnenplatz",
  version: "0.2.0",
  scheme: "sonnenplatz",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: "#E8A33A",
  icon: "./assets/icon.png",
  locales: {
    en: {
      ios: {
        NSCameraUsageDescription:
          "Sonnenplatz uses the camera to photograph your animals and to scan QR codes.",
        NSPhotoLibraryUsageDescription:
          "Sonnenplatz uses the photos you pick for listings, animals, posts and chats.",
        NSLocationWhenInUseUsageDescription:
          "Sonnenplatz uses your approximate location to show what is near you.",
        NSMotionUsageDescription: "Sonnenplatz does not read motion and fitness data.",
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    // With this entitlement, even as an empty list, a simulator build needs a signing team.
    associatedDomains: linkHosts?.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "de", NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: LIGHT_BACKGROUND,
    },
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_NOTIFICATION_POLICY",
      "android.permission.RECORD_AUDIO",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: linkHosts?.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/share/" }],
    })),
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["./plugins/with-accent-color", { light: "#874C08", dark: "#EDB45C" }],
    "./plugins/with-notification-icon",
    "expo-font",
    "expo-image",
    ...sentryPlugins,
    // An Android phone set to a right-to-left language would mirror the German screens.
    ["expo-localization", { supportedLocales: ["de", "en"], supportsRTL: false }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/splash-icon.png", backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission:
          "Sonnenplatz nutzt die Fotos, die du für Anzeigen, Tiere, Beiträge und Chats auswählst.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Sonnenplatz nutzt deinen ungefähren Standort, um Angebote in deiner Nähe zu zeigen.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: "Sonnenplatz liest keine Bewegungs- und Fitnessdaten.",
      },
    ],
    [
      "expo-build-properties",
      // notifee ships its Android core as a local Maven repository and has no config plugin.
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default config;
