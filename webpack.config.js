const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const {serveTile} = require('./dev/tileServer/serveTile.mjs');

const resolvePath = relativePath => path.resolve(__dirname, relativePath);

/** Tiles go ahead of the bundle's middleware, which holds every request during a rebuild. */
function insertTileMiddleware(middlewares) {
  const index = middlewares.findIndex(
    ({name}) => name === 'webpack-dev-middleware',
  );
  return middlewares.toSpliced(index, 0, {
    name: 'tiles',
    path: '/tiles',
    middleware: serveTile,
  });
}

/** Bundles the browser preview. Metro bundles the app for the phone. */
module.exports = {
  mode: 'development',
  entry: './dev/browser/index.ts',
  output: {path: resolvePath('build/preview'), publicPath: '/', clean: true},
  devtool: 'cheap-module-source-map',
  cache: {type: 'filesystem'},
  stats: 'errors-warnings',
  // react-native-svg requires this optional package inside a try block.
  ignoreWarnings: [/@react-native\/assets-registry/],
  resolve: {
    alias: {'@': resolvePath('src'), 'react-native$': 'react-native-web'},
    // Libraries publish their browser builds as .web.js files.
    extensions: ['.web.js', '.tsx', '.ts', '...'],
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.[jt]sx?$/,
        include: [
          resolvePath('src'),
          resolvePath('dev'),
          // These packages publish JSX or worklets that are not compiled.
          /node_modules[\\/](react-native-(?!web[\\/])|nativewind)/,
        ],
        loader: 'babel-loader',
        options: {
          configFile: false,
          cacheDirectory: true,
          // Babel must add require calls, not imports, to a CommonJS file.
          sourceType: 'unambiguous',
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true, enableBabelRuntime: false},
            ],
            'nativewind/babel',
          ],
        },
      },
      {test: /\.css$/, use: ['style-loader', 'css-loader']},
      {test: /\.css$/, include: resolvePath('src'), loader: 'postcss-loader'},
      {test: /\.(jpg|png)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/browser/index.html'}),
    new webpack.DefinePlugin({__DEV__: true}),
  ],
  devServer: {
    host: 'localhost',
    port: 8080,
    static: false,
    compress: false,
    client: {overlay: {warnings: false}},
    setupMiddlewares: insertTileMiddleware,
  },
};
