// The phone under test is not on UTC, so code that confuses local and UTC dates fails.
process.env.TZ = "America/New_York";

const SCRIPT_PATTERN = "\\.[jt]sx?$";

// These packages need Expo's Babel preset, as the app's own source does.
const BABEL_PACKAGES = ["react-native/", "@react-native", "@?expo"];

// These need only their modules, JSX and types compiled, which Sucrase does several times faster.
const SUCRASE_PACKAGES = [
  "react-native-",
  "@react-navigation/",
  "@sentry/react-native/dist/",
  "standard-navigation/",
  "uuid/",
];

const createProject = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelTransformer, babelOptions] = transform[SCRIPT_PATTERN];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["**/*.test.tsx"],
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: [require.resolve("@bothways/test/phone/setUpPhone")],
    transform: {
      [`/node_modules/(${SUCRASE_PACKAGES.join("|")}).*${SCRIPT_PATTERN}`]: [
        "@sucrase/jest-plugin",
        { jsxRuntime: "automatic", production: true },
      ],
      // Without the plugin, `import()` needs Node's experimental VM modules.
      [SCRIPT_PATTERN]: [
        babelTransformer,
        { ...babelOptions, plugins: ["@babel/plugin-transform-dynamic-import"] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SUCRASE_PACKAGES].join("|")})`,
    ],
  };
};

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // Jest's default leaves one core idle, which on two cores would run the platforms one after the other.
  maxWorkers: 2,
  // With a cold cache, the first test of a file also compiles the modules that load on demand.
  testTimeout: 120_000,
};
