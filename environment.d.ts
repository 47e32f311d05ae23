declare namespace NodeJS {
  interface ProcessEnv {
    /** The Chromium executable for the browser tests. Defaults to `chromium` on PATH. */
    CHROMIUM_PATH?: string;
    /** The port of the browser preview under test. Defaults to 8081. */
    PREVIEW_PORT?: string;
  }
}
