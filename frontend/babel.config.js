module.exports = {
  presets: ["babel-preset-expo"],
  // Migrations are bundled as text.
  plugins: [["inline-import", { extensions: [".sql"] }]],
};
