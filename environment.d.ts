declare namespace NodeJS {
  interface ProcessEnv {
    /** The Chromium executable for the browser tests. Defaults to `chromium` on PATH. */
    CHROMIUM_PATH?: string;
    /** The origin of the server; see .env.example. */
    EXPO_PUBLIC_API_URL?: string;
    /** The port of the browser preview under test. Defaults to 8081. */
    PREVIEW_PORT?: string;
  }
}
