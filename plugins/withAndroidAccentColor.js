const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins");

const { Colors, Styles } = AndroidConfig;

function assignAccentColor(value) {
  return (config) => ({
    ...config,
    modResults: Colors.assignColorValue(config.modResults, { name: "colorAccent", value }),
  });
}

function assignAccentStyle(config) {
  const item = {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: "colorAccent",
    value: "@color/colorAccent",
  };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/** Colors Android's dialogs, date picker and text cursor, which are otherwise teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const configWithLightColor = withAndroidColors(config, assignAccentColor(light));
  const configWithColors = withAndroidColorsNight(configWithLightColor, assignAccentColor(dark));
  return withAndroidStyles(configWithColors, assignAccentStyle);
};
